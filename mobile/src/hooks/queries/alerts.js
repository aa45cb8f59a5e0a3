import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { fetchDigests, fetchUnreadAlerts, markDigestsRead } from "@/api/alerts";
import { PERSISTED_QUERY_OPTIONS } from "@/contexts/QueryProviders";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";

import { CURSOR_QUERY_OPTIONS } from "./pagination";

const ALERTS_QUERY_KEY = ["alerts"];

export function useDigestsQuery() {
  const query = useInfiniteQuery({
    queryKey: [...ALERTS_QUERY_KEY, "inbox"],
    queryFn: ({ pageParam, signal }) => fetchDigests({ cursor: pageParam, signal }),
    ...CURSOR_QUERY_OPTIONS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const { refetch } = query;
  const hasPendingEdits = useSyncStatus().pendingCount > 0;

  // Digests report whether each food was used or discarded, which a synced edit can change.
  useEffect(() => {
    if (!hasPendingEdits) {
      refetch({ cancelRefetch: false });
    }
  }, [hasPendingEdits, refetch]);

  return query;
}

export function useUnreadAlertCount() {
  const { data } = useQuery({
    queryKey: [...ALERTS_QUERY_KEY, "unread"],
    queryFn: fetchUnreadAlerts,
    ...PERSISTED_QUERY_OPTIONS,
  });
  return data?.count ?? 0;
}

export function useMarkDigestsReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markDigestsRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY }),
  });
}
