import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** @typedef {{ uri: string, width: number, height: number }} Photo */

export async function requestCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

/** @returns {Promise<Photo | null>} Null if the user cancels. */
export async function takePhoto() {
  return preparePhoto(await ImagePicker.launchCameraAsync());
}

/** @returns {Promise<Photo | null>} Null if the user cancels. */
export async function choosePhoto() {
  return preparePhoto(await ImagePicker.launchImageLibraryAsync());
}

/** @returns {Promise<Photo | null>} The photo taken while Android destroyed the app's activity. */
export async function getPendingPhoto() {
  return preparePhoto(await ImagePicker.getPendingResultAsync());
}

export async function buildUploadPart(photo) {
  return { uri: photo.uri, name: "photo.jpg", type: "image/jpeg" };
}

/** Always re-encodes, because the iOS gallery can return HEIC, and to drop the GPS tags. */
async function preparePhoto(pickerResult) {
  const asset = pickerResult?.assets?.[0];
  if (!asset) {
    return null;
  }
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PIXELS) {
    const longerSide = asset.width > asset.height ? "width" : "height";
    context.resize({ [longerSide]: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay in memory until a garbage collection.
  context.release();
  image.release();
  return photo;
}
