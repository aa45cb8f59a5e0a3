import { useMutation, useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

/** `permission` is undefined until read, and is read again on each return to the foreground. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getNotificationPermission(),
    networkMode: "always",
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestNotificationPermission(),
    onSettled: () => refetch(),
  });
  return { permission, requestPermission };
}
