import * as Haptics from "expo-haptics";

export function signalSelection() {
  Haptics.selectionAsync();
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
