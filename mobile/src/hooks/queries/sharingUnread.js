import { useQuery } from "@tanstack/react-query";

import { fetchUnreadCounts } from "@/api/shareRequests";
import { useIsSuspended } from "@/hooks/sharing/useIsSuspended";

import { SHARING_QUERY_KEY } from "./sharing";

const ZERO_COUNTS = { listings: 0, requests: 0 };

/** @returns {import("@/api/schema").UnreadCounts} */
export function useUnreadCounts() {
  // A suspended user cannot open what is unread, so a count could never be cleared.
  const isSuspended = useIsSuspended();
  const { data } = useQuery({
    queryKey: [...SHARING_QUERY_KEY, "unread"],
    queryFn: fetchUnreadCounts,
  });
  return data && !isSuspended ? data : ZERO_COUNTS;
}

export function useSharingUnreadCount() {
  const { listings, requests } = useUnreadCounts();
  return listings + requests;
}
