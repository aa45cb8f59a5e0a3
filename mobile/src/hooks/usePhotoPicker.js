// Android may destroy the app while the camera or the gallery is in front. The screen that opened
// it is therefore stored first, and opened again with its draft and the photo after the restart.
import { useNavigation, useRoute } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { useFeedback } from "@/contexts/FeedbackContext";
import { useServices } from "@/contexts/ServicesContext";

import { useAccountStorage } from "./useAccountStorage";

const RETURN_ROUTE_KEY = "photoReturnRoute";

/**
 * @param {object} options
 * @param {(photo: { uri: string, width: number, height: number }) => void} options.onPhoto
 * @param {() => object} [options.getDraft] Returns the screen's unsaved input as JSON-safe data.
 *   After a restart, the screen receives it as `route.params.draft`.
 */
export function usePhotoPicker({ onPhoto, getDraft }) {
  const { photos, system } = useServices();
  const { showError } = useFeedback();
  const storage = useAccountStorage();
  const route = useRoute();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  useRecoveredPhoto(onPhoto);

  async function runPicker(openPicker) {
    const params = { ...route.params, draft: getDraft?.() };
    await storage.writeValue(RETURN_ROUTE_KEY, { name: route.name, params });
    try {
      return await openPicker();
    } finally {
      await storage.removeValue(RETURN_ROUTE_KEY);
    }
  }

  async function openCamera() {
    const isGranted = await photos.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? photos.takePhoto() : null;
  }

  const picker = useMutation({
    mutationFn: runPicker,
    onError: () => showError({ code: "photo_unreadable" }),
  });

  /** A callback passed to `mutate` is dropped if the screen closes while the photo is resized. */
  function pickPhoto(openPicker) {
    picker.mutate(openPicker, { onSuccess: (photo) => photo && onPhoto(photo) });
  }

  return {
    takePhoto: () => pickPhoto(openCamera),
    choosePhoto: () => pickPhoto(photos.choosePhoto),
    /** True until the photo is chosen and resized. */
    isPicking: picker.isPending,
    isCameraDenied,
    /** Also offers the camera again, as the user may come back with the permission granted. */
    openCameraSettings() {
      system.openSettings();
      setIsCameraDenied(false);
    },
  };
}

/** Call once below the navigator. It reopens the screen whose picker a restart interrupted. */
export function usePhotoPickerRecovery() {
  const { photos } = useServices();
  const storage = useAccountStorage();
  const navigation = useNavigation();

  const reopenScreen = useEffectEvent(async () => {
    const returnRoute = await storage.readValue(RETURN_ROUTE_KEY);
    if (returnRoute) {
      await storage.removeValue(RETURN_ROUTE_KEY);
      // The draft is restored even if the photo cannot be.
      const recoveredPhoto = await photos.getPendingPhoto().catch(() => null);
      navigation.navigate(returnRoute.name, { ...returnRoute.params, recoveredPhoto });
    }
  });
  useEffect(() => {
    reopenScreen();
  }, []);
}

function useRecoveredPhoto(onPhoto) {
  const navigation = useNavigation();
  const recoveredPhoto = useRoute().params?.recoveredPhoto;
  const handlePhoto = useEffectEvent(onPhoto);

  useEffect(() => {
    if (recoveredPhoto?.uri) {
      navigation.setParams({ recoveredPhoto: undefined });
      handlePhoto(recoveredPhoto);
    }
  }, [navigation, recoveredPhoto]);
}
