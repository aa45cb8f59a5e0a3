// An entry is what a list shows for one listing: `{ id, listing, subtitle, route }`, and optionally
// `{ highlight, distance, status, unreadCount, isLive, timestamp }`.
import sumBy from "lodash/sumBy";

import { joinDetails, translate } from "@/constants/i18n";

import { findAcceptedRequest, getRequestStatus } from "./listings";
import { describePendingRequests, formatDistance } from "./listingText";

export function buildNearbyEntry(listing) {
  return {
    id: listing.id,
    listing,
    subtitle: describeOffer(listing),
    distance: formatDistance(listing.distanceKm),
    route: buildDetailRoute(listing),
  };
}

export function buildOwnEntry(listing) {
  return {
    id: listing.id,
    listing,
    subtitle: joinDetails(listing.quantityText, describeReceiver(listing)),
    highlight: listing.state === "open" && describePendingRequests(listing),
    status: listing.state,
    unreadCount: sumBy(listing.requests, "unreadCount"),
    isLive: listing.isLive,
    timestamp: listing.closedAt ?? listing.postedAt,
    route: buildDetailRoute(listing),
  };
}

export function buildRequestEntry(request) {
  const { id, listing, unreadCount, isLive, createdAt } = request;
  const status = getRequestStatus(request, listing);
  const route =
    status === "accepted" ? { name: "Chat", params: { requestId: id } } : buildDetailRoute(listing);
  return {
    id,
    listing,
    subtitle: describeOffer(listing),
    status,
    unreadCount,
    isLive,
    timestamp: createdAt,
    route,
  };
}

/** The accessible name of an entry. */
export function describeEntry(entry, pickupWindow) {
  const { listing, subtitle, highlight, distance, status, unreadCount = 0 } = entry;
  const statusText = status && translate(`sharing.status.${status}`);
  const parts = [listing.title, statusText, subtitle, highlight, distance, pickupWindow];
  const label = parts.filter(Boolean).join(", ");
  return translate("common.withUnreadCount", { label, count: unreadCount });
}

function buildDetailRoute(listing) {
  return { name: "ListingDetail", params: { listingId: listing.id } };
}

function describeOffer({ quantityText, sharer }) {
  return joinDetails(quantityText, translate("sharing.fromSharer", { name: sharer.displayName }));
}

function describeReceiver(listing) {
  const name = findAcceptedRequest(listing)?.receiver.displayName;
  return name && translate(listing.isLive ? "sharing.forReceiver" : "sharing.toReceiver", { name });
}
