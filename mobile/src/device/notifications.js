import * as Notifications from "expo-notifications";

export async function requestNotificationPermission() {
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted;
}
