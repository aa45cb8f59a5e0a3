import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { blockUser, fetchBlocks, unblockUser } from "@/api/blocks";
import {
  cancelListing,
  fetchHouseholdListings,
  fetchListing,
  fetchNearbyListings,
  fetchOwnListings,
  markListingGiven,
  markListingRead,
  setArea,
} from "@/api/listings";
import { saveProfile } from "@/api/session";
import {
  acceptRequest,
  cancelReservation,
  declineRequest,
  fetchSentRequests,
  requestListing,
  withdrawRequest,
} from "@/api/shareRequests";
import { useFeedback } from "@/contexts/FeedbackContext";

import { CURSOR_QUERY_OPTIONS } from "./pagination";

export const SHARING_QUERY_KEY = ["sharing"];
export const CHAT_QUERY_KEY = ["chat"];

const NO_LISTINGS = [];

const ACTIONS = {
  acceptRequest,
  blockUser,
  cancelListing,
  cancelReservation,
  declineRequest,
  markListingGiven,
  requestListing,
  unblockUser,
  withdrawRequest,
};

export function getListingQueryKey(listingId) {
  return [...SHARING_QUERY_KEY, "listing", listingId];
}

export function useNearbyListingsQuery({ homeCell, radiusKm }) {
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: [...SHARING_QUERY_KEY, "nearby", homeCell, radiusKm],
    queryFn: (context) => fetchNearbyListings(radiusKm, context),
    enabled: homeCell !== null,
  });
}

export function useOwnListingsQuery() {
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: [...SHARING_QUERY_KEY, "own"],
    queryFn: fetchOwnListings,
  });
}

/** The live listings of the household's ingredients, or none until they have loaded. */
export function useHouseholdListings() {
  const { data = NO_LISTINGS } = useQuery({
    queryKey: [...SHARING_QUERY_KEY, "household"],
    queryFn: fetchHouseholdListings,
  });
  return data;
}

export function useSentRequestsQuery() {
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: [...SHARING_QUERY_KEY, "sent"],
    queryFn: fetchSentRequests,
  });
}

export function useBlocksQuery() {
  return useInfiniteQuery({
    ...CURSOR_QUERY_OPTIONS,
    queryKey: [...SHARING_QUERY_KEY, "blocks"],
    queryFn: fetchBlocks,
  });
}

export function useListingQuery(listingId) {
  return useQuery({
    queryKey: getListingQueryKey(listingId),
    queryFn: ({ signal }) => fetchListing(listingId, { signal }),
    enabled: Boolean(listingId),
  });
}

/**
 * The mutation for a key of ACTIONS. A failure usually means that the screen was out of date, so
 * it is shown as a message and the data is refetched, as it is after a success.
 */
export function useSharingAction(actionName, { onSuccess } = {}) {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: ACTIONS[actionName],
    onSuccess,
    onError: showError,
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: SHARING_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: CHAT_QUERY_KEY }),
      ]),
  });
}

export function useMarkListingReadMutation() {
  return useMarkReadMutation(markListingRead);
}

/** Refetches the unread counts after `mutationFn`. A failure is not shown. */
export function useMarkReadMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SHARING_QUERY_KEY }),
  });
}

export function useSetAreaMutation() {
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: setArea,
    scope: { id: "profile" },
    onSuccess: saveProfile,
    onError: showError,
  });
}
