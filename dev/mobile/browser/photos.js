export { choosePhoto, getPendingPhoto, takePhoto } from "@/device/photos";

/** End-to-end tests deny the camera by setting this key. */
export async function requestCameraPermission() {
  return localStorage.getItem("cameraPermission") !== "denied";
}

export async function buildUploadPart(photo) {
  const response = await fetch(photo.uri);
  return response.blob();
}
