import { getDaysLeft } from "./expiry";
import { getListingRestriction } from "./listingEligibility";

export const MAX_LIVE_LISTINGS = 10;
export const MAX_REQUEST_MESSAGE_LENGTH = 140;

const MAX_SUGGESTIONS = 20;
const REQUEST_STATE_ORDER = ["accepted", "pending", "withdrawn", "declined"];

export function findAcceptedRequest(listing) {
  return listing.requests.find((request) => request.state === "accepted");
}

export function listPendingRequests(listing) {
  return listing.requests.filter((request) => request.state === "pending");
}

/** The accepted request, then pending ones, then ended ones. */
export function sortRequests(requests) {
  const getRank = (request) => REQUEST_STATE_ORDER.indexOf(request.state);
  return [...requests].sort((a, b) => getRank(a) - getRank(b));
}

export function countUnread(listing) {
  return listing.requests.reduce((total, request) => total + request.unreadCount, 0);
}

/**
 * What a request means to its receiver, given the state of its listing.
 * @returns {"pending" | "queued" | "accepted" | "collected" | "declined" | "withdrawn" | "closed"}
 */
export function getRequestStatus(request, listing) {
  switch (request.state) {
    case "pending":
      return listing.state === "reserved" ? "queued" : "pending";
    case "accepted":
      return listing.state === "given" ? "collected" : "accepted";
    case "declined":
      return listing.state === "open" || listing.state === "reserved" ? "declined" : "closed";
    default:
      return "withdrawn";
  }
}

/** Returns the sharer for the receiver, and the receiver for the sharer. */
export function getOtherParty(request, userId) {
  return request.receiver.id === userId ? request.listing.sharer : request.receiver;
}

/** Returns the receiver's newest request, unless the listing has been relisted since. */
export function findCurrentRequest(listing) {
  const request = listing.requests.at(-1);
  return request && new Date(request.createdAt) >= new Date(listing.postedAt) ? request : null;
}

/** @returns {Map<string, object[]>} The listings of each area cell, in their given order. */
export function groupListingsByCell(listings) {
  const groups = new Map();
  for (const listing of listings) {
    groups.set(listing.areaCell, [...(groups.get(listing.areaCell) ?? []), listing]);
  }
  return groups;
}

export function findLiveListing(listings, ingredient) {
  return listings.find((listing) => listing.isLive && listing.ingredientId === ingredient.id);
}

/** Returns shareable `ingredients` that have none of the live `listings`, soonest date first. */
export function suggestIngredientsToShare(ingredients, listings, today) {
  const getSortKey = (ingredient) => getDaysLeft(ingredient, today) ?? Number.MAX_SAFE_INTEGER;
  return ingredients
    .filter((row) => !getListingRestriction(row, today) && !findLiveListing(listings, row))
    .sort((a, b) => getSortKey(a) - getSortKey(b))
    .slice(0, MAX_SUGGESTIONS);
}
