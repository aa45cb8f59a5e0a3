import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function signalSelection() {
  // On Android, `selectionAsync` is a 50 ms vibration instead of the system's touch feedback.
  if (Platform.OS === "android") {
    Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
  } else {
    Haptics.selectionAsync();
  }
}

export function signalImpact() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function signalSuccess() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function signalError() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
