// Keeps the phone's notification state in localStorage, where end-to-end tests set and read it.

export async function getNotificationPermission() {
  return localStorage.getItem("notificationPermission") ?? "granted";
}

export async function requestNotificationPermission() {
  localStorage.setItem("notificationPermission", "granted");
}

export async function getPushDevice() {
  const token = localStorage.getItem("pushToken");
  return token && { token, platform: "ios" };
}

export function subscribeToTokenRotation() {
  return () => {};
}

export async function revokePushToken() {
  localStorage.removeItem("pushToken");
}

export async function replaceReminders(reminders) {
  localStorage.setItem("reminders", JSON.stringify(reminders));
}

export async function clearDeliveredNotifications() {
  localStorage.removeItem("tappedNotification");
}

export function subscribeToTaps(listener) {
  const data = JSON.parse(localStorage.getItem("tappedNotification"));
  if (data) {
    localStorage.removeItem("tappedNotification");
    listener(data);
  }
  return () => {};
}

export function showForegroundNotifications() {
  return () => {};
}
