import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { ListingPlaceholder } from "@/components/sharing/ListingPlaceholder";
import { ReceiverListing } from "@/components/sharing/ReceiverListing";
import { SharerListing } from "@/components/sharing/SharerListing";
import { UnavailableScreen } from "@/components/sharing/UnavailableScreen";
import { useProfile } from "@/contexts/ProfileContext";
import { useListingQuery, useMarkListingReadMutation } from "@/hooks/queries/sharing";
import { useAccessibleData } from "@/hooks/sharing/useAccessibleData";

export function ListingDetailScreen({ route }) {
  const { listingId } = route.params;
  const userId = useProfile().id;
  const query = useListingQuery(listingId);
  const listing = useAccessibleData(query);
  useMarkAsRead(listingId, listing?.requests ?? []);

  if (!listing) {
    return <UnavailableScreen query={query} placeholder={<ListingPlaceholder />} />;
  }
  const isSharer = listing.sharer.id === userId;
  return isSharer ? <SharerListing query={query} /> : <ReceiverListing query={query} />;
}

function useMarkAsRead(listingId, requests) {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkListingReadMutation();
  // Messages and unanswered requests stay unread, so the effect runs on a change of the counts.
  const unreadKey = requests
    .filter((request) => request.unreadCount > 0)
    .map(({ id, state, unreadCount }) => `${id}:${state}:${unreadCount}`)
    .join();

  useEffect(() => {
    if (isFocused && unreadKey) {
      markRead(listingId);
    }
  }, [isFocused, unreadKey, listingId, markRead]);
}
