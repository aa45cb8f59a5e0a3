import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { subscribeToEvents } from "@/api/events";

import { PROFILE_QUERY_KEY } from "./queries/profile";
import { useAccessToken } from "./store/useSessionStore";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

/** Refetches the queries whose key starts with the topic of a server event. */
export function useLiveEvents() {
  const queryClient = useQueryClient();
  const accessToken = useAccessToken();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!accessToken || !isOnline || !isForeground) {
      return;
    }
    return subscribeToEvents({
      accessToken,
      onOpen: () => queryClient.invalidateQueries({}, { cancelRefetch: false }),
      onTopic: (topic) => queryClient.invalidateQueries({ queryKey: [topic] }),
      // The server closes the socket when access changes. This request then renews the token,
      // or ends a revoked session.
      onClose: () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
    });
  }, [queryClient, accessToken, isOnline, isForeground]);
}
