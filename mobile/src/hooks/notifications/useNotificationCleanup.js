import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

/**
 * Stops and clears the previous account's notifications. Call it while nobody is signed in, which
 * covers every way in which a session can end.
 */
export function useNotificationCleanup() {
  const { notifications } = useServices();

  // As a query it runs again on reconnect and on foreground, until it has succeeded once.
  useQuery({
    queryKey: ["notificationCleanup"],
    queryFn: () =>
      Promise.all([
        notifications.replaceReminders([]),
        notifications.clearDeliveredNotifications(),
        notifications.revokePushToken(),
      ]),
    networkMode: "offlineFirst",
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}
