import { apiClient } from "./client";

const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads the result of `photos.buildUploadPart` and resolves to its photo key. */
export async function uploadPhoto(uploadPart, { signal, onUploadProgress } = {}) {
  const formData = new FormData();
  formData.append("file", uploadPart);
  const response = await apiClient.postForm("/media", formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress,
  });
  return response.data.photoKey;
}

export function getPhotoUrl(photoKey) {
  return apiClient.getUri({ url: `/media/${photoKey}` });
}
