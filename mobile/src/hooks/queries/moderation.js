import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  applyModerationAction,
  createReport,
  fetchCases,
  fetchSuspendedUsers,
} from "@/api/moderation";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";

import { CURSOR_QUERY_OPTIONS } from "./pagination";

const MODERATION_KEY = "moderation";

export function useCreateReportMutation() {
  return useMutation({ mutationFn: createReport });
}

/** `filter` is "all", "listing" or "user". The data is the oldest `cases` and each filter's `counts`. */
export function useCasesQuery(filter) {
  const targetType = filter === "all" ? undefined : filter;
  return useQuery({
    queryKey: [MODERATION_KEY, "cases", filter],
    queryFn: ({ signal }) => fetchCases({ targetType, signal }),
    select: ({ cases, listingCount, userCount }) => ({
      cases,
      counts: { all: listingCount + userCount, listing: listingCount, user: userCount },
    }),
  });
}

export function useSuspendedUsersQuery() {
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: [MODERATION_KEY, "suspensions"],
    queryFn: fetchSuspendedUsers,
  });
}

export function useModerationActionMutation() {
  const queryClient = useQueryClient();
  const { showSuccess, showError } = useFeedback();
  return useMutation({
    mutationFn: applyModerationAction,
    onSuccess: (_, { action }) => showSuccess(translate(`moderation.results.${action}`)),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [MODERATION_KEY] }),
  });
}
