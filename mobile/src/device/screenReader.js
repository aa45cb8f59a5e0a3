import { AccessibilityInfo } from "react-native";

export function isScreenReaderEnabled() {
  return AccessibilityInfo.isScreenReaderEnabled();
}

/** Queued, so that on iOS it follows the current speech, such as the title of a new screen. */
export function announceText(text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
