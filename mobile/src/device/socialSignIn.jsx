import { isRunningInExpoGo } from "expo";
import * as AppleAuthentication from "expo-apple-authentication";
import Constants from "expo-constants";
import { lazy, Suspense } from "react";
import { Platform, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

const { AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } = AppleAuthentication;
const { googleWebClientId, googleIosClientId } = Constants.expoConfig.extra;

// Imported on demand, because the library throws on import in Expo Go.
const importGoogleLibrary = () => import("react-native-nitro-google-signin");
const GoogleButton = lazy(async () => ({
  default: (await importGoogleLibrary()).GoogleSignInButton,
}));

/** Returns whether this build on this device can sign in with `provider`. */
export function isProviderAvailable(provider) {
  const isIos = Platform.OS === "ios";
  if (provider === "apple") {
    return isIos;
  }
  return Boolean(googleWebClientId && (googleIosClientId || !isIos)) && !isRunningInExpoGo();
}

/** @returns {Promise<{ idToken: string, authorizationCode?: string } | null>} Null if cancelled. */
export function requestIdentityToken(provider, nonce) {
  return provider === "apple" ? requestAppleToken(nonce) : requestGoogleToken(nonce);
}

export function ProviderButton({ provider, label, onPress }) {
  const { dark } = useTheme();
  if (provider === "apple") {
    return (
      <AppleAuthentication.AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle[dark ? "WHITE" : "WHITE_OUTLINE"]}
        cornerRadius={16}
        onPress={onPress}
        style={styles.appleButton}
      />
    );
  }
  return (
    <Suspense>
      <GoogleButton
        accessibilityRole="button"
        accessibilityLabel={label}
        signInBehavior="none"
        size="wide"
        colorScheme={dark ? "dark" : "light"}
        onPress={onPress}
        style={styles.googleButton}
      />
    </Suspense>
  );
}

async function requestAppleToken(nonce) {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce,
    });
    return { idToken: identityToken, authorizationCode };
  } catch (error) {
    if (error.code === "ERR_REQUEST_CANCELED") {
      return null;
    }
    throw error;
  }
}

async function requestGoogleToken(nonce) {
  const { GoogleOneTapSignIn, isSuccessResponse } = await importGoogleLibrary();
  GoogleOneTapSignIn.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
    nonce,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  // The library would keep the Google profile on the phone after our own session has ended.
  await Promise.allSettled([GoogleOneTapSignIn.signOut()]);
  return isSuccessResponse(response) ? { idToken: response.data.idToken } : null;
}

const styles = StyleSheet.create({
  appleButton: { height: 52 },
  googleButton: { maxWidth: "100%", alignSelf: "center" },
});
