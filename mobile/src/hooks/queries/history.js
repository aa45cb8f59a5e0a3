import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { fetchHistory, fetchHistorySummary } from "@/api/history";
import { useProfile } from "@/contexts/ProfileContext";

import { CURSOR_QUERY_OPTIONS } from "./pagination";

/** `status` is "used", "shared", "discarded", or null for all three. */
export function useHistoryQuery(status) {
  return useInfiniteQuery({
    queryKey: [...useHistoryQueryKey(), "items", status],
    queryFn: ({ pageParam, signal }) => fetchHistory({ status, cursor: pageParam, signal }),
    // The list keeps its scroll position while another filter loads.
    placeholderData: keepPreviousData,
    ...CURSOR_QUERY_OPTIONS,
  });
}

export function useHistorySummaryQuery() {
  return useQuery({ queryKey: [...useHistoryQueryKey(), "summary"], queryFn: fetchHistorySummary });
}

/** The key starts with the topic of the event that the server sends for every ingredient change. */
function useHistoryQueryKey() {
  return ["sync", "history", useProfile().householdId];
}
