import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import { focusManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";

import { setApiUrl } from "@/api/client";
import { monitorConnectivity } from "@/api/connectivity";
import { restoreSession } from "@/api/session";
import { useServices } from "@/contexts/ServicesContext";

const FONTS = {
  ...MaterialCommunityIcons.font,
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

/** Returns true once the fonts and the stored session are loaded. It never waits for the network. */
export function useAppStartup() {
  const { apiUrl, network, tokenStore } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    restoreSession(tokenStore).then(() => setIsSessionRestored(true), showBoundary);
  }, [apiUrl, tokenStore, showBoundary]);

  useEffect(() => monitorConnectivity(network), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state !== "background"),
    );
    return () => subscription.remove();
  }, []);

  return isSessionRestored && (areFontsLoaded || Boolean(fontError));
}
