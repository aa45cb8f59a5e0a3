import { setStringAsync } from "expo-clipboard";
import { Image } from "expo-image";
import * as Linking from "expo-linking";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Share } from "react-native";

export function openSettings() {
  return Linking.openSettings();
}

export function openUrl(url) {
  return Linking.openURL(url);
}

export function copyText(text) {
  return setStringAsync(text);
}

export function shareText(message) {
  return Share.share({ message });
}

export function clearImageCache() {
  return Image.clearDiskCache();
}

/** Makes native views, such as the keyboard and the pickers, follow the app's appearance. */
export function applyAppearance({ appearance, backgroundColor }) {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  setBackgroundColorAsync(backgroundColor);
}
