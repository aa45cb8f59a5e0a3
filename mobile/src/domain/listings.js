import { isBefore } from "date-fns/isBefore";
import { isPast } from "date-fns/isPast";
import groupBy from "lodash/groupBy";

import { sortSoonestFirst } from "./fridgeList";
import { getListingRestriction } from "./listingEligibility";

export const MAX_LIVE_LISTINGS = 10;
export const MAX_REQUEST_MESSAGE_LENGTH = 140;

const MAX_SUGGESTIONS = 20;

/** Saving an expired listing relists it. */
export function isEditable(listing) {
  return ["open", "reserved", "expired"].includes(listing.state);
}

/** A reservation outlasts its pickup window by 24 hours. */
export function isPickupOverdue(listing) {
  return listing.state === "reserved" && isPast(listing.pickupTo);
}

export function findAcceptedRequest(listing) {
  return listing.requests.find((request) => request.state === "accepted");
}

export function listPendingRequests(listing) {
  return listing.requests.filter((request) => request.state === "pending");
}

/** Returns the current requests, with the accepted one first, and the declined or withdrawn ones. */
export function partitionRequests(requests) {
  const { accepted = [], pending = [], withdrawn = [], declined = [] } = groupBy(requests, "state");
  return { currentRequests: [...accepted, ...pending], endedRequests: [...withdrawn, ...declined] };
}

/**
 * What a request means to its receiver, given the state of its listing.
 * @returns {"pending" | "queued" | "accepted" | "collected" | "declined" | "withdrawn" | "closed"}
 */
export function getRequestStatus(request, listing) {
  if (precedesRelisting(request, listing)) {
    return "closed";
  }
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
  return request && !precedesRelisting(request, listing) ? request : null;
}

export function findIngredientListing(listings, ingredient) {
  return listings.find((listing) => listing.ingredientId === ingredient.id);
}

/** Returns shareable `ingredients` that have none of the live `listings`, soonest date first. */
export function suggestIngredientsToShare(ingredients, listings, today) {
  const candidates = ingredients.filter(
    (row) => !getListingRestriction(row, today) && !findIngredientListing(listings, row),
  );
  return sortSoonestFirst(candidates).slice(0, MAX_SUGGESTIONS);
}

function precedesRelisting(request, listing) {
  return isBefore(request.createdAt, listing.postedAt);
}
