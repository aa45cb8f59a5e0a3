export async function requestNotificationPermission() {
  return true;
}
