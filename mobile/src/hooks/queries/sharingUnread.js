export function useSharingUnreadCount() {
  return 0;
}
