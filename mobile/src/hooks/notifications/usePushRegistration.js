import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { registerDevice } from "@/api/devices";
import { PERSISTED_QUERY_OPTIONS } from "@/contexts/QueryProviders";
import { useServices } from "@/contexts/ServicesContext";

/**
 * Keeps the server's copy of the push token current. The last response is persisted, because the
 * server keeps pushing while the phone is offline or cannot read its token.
 */
export function usePushRegistration() {
  const { notifications } = useServices();

  async function registerPushToken({ signal }) {
    const device = await notifications.getPushDevice();
    return device ? registerDevice(device, { signal }) : { pushEnabled: false };
  }

  const { data, refetch } = useQuery({
    queryKey: ["pushRegistration"],
    queryFn: registerPushToken,
    ...PERSISTED_QUERY_OPTIONS,
  });

  useEffect(() => notifications.subscribeToTokenRotation(refetch), [notifications, refetch]);

  return { isPushEnabled: data?.pushEnabled ?? false };
}
