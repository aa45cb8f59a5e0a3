import { useState } from "react";

import { uploadPhoto as sendUploadPart } from "@/api/media";
import { useServices } from "@/contexts/ServicesContext";

/** Call `uploadPhoto` inside a mutation. It resolves to the photo key; `progress` is 0 to 1. */
export function usePhotoUpload() {
  const { photos } = useServices();
  const [progress, setProgress] = useState(0);

  async function uploadPhoto(photo, { signal } = {}) {
    setProgress(0);
    const photoKey = await sendUploadPart(await photos.buildUploadPart(photo), {
      signal,
      onUploadProgress: (event) => setProgress(event.progress ?? 0),
    });
    setProgress(1);
    return photoKey;
  }

  return { uploadPhoto, progress };
}
