import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

/**
 * Removes the previous account's notifications, cached photos and exports. Call it while nobody is
 * signed in, which covers every way in which a session can end.
 */
export function useSignedOutCleanup() {
  const { fileSharing, notifications, system } = useServices();

  // As a query it runs again on reconnect and on foreground, until it has succeeded once.
  useQuery({
    queryKey: ["signedOutCleanup"],
    queryFn: () =>
      Promise.all([
        notifications.replaceReminders([]),
        notifications.clearDeliveredNotifications(),
        notifications.revokePushToken(),
        fileSharing.deleteDownloads(),
        system.clearImageCache(),
      ]),
    networkMode: "offlineFirst",
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}
