export { choosePhoto, getPendingPhoto, requestCameraPermission, takePhoto } from "@/device/photos";

export async function buildUploadPart(photo) {
  const response = await fetch(photo.uri);
  return response.blob();
}
