import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

/** Asks for the permission if needed. Rejects if it is denied or location is switched off. */
export async function requestCoordinate() {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) {
    throw new Error("The location permission is denied.");
  }
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return coords;
}
