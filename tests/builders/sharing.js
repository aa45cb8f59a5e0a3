import { addHours } from "date-fns/addHours";
import { subHours } from "date-fns/subHours";

import { buildProfile } from "./profile";
import { NOW } from "./time";

export const HOME_CELL = "31446:24878";
export const ALEX = { id: buildProfile().id, displayName: "Alex" };
export const PRIYA = { id: "priya", displayName: "Priya" };

/** @returns {import("@/api/schema").ListingDetail} An open listing of Priya's. */
export function buildListing(overrides) {
  return {
    id: "listing",
    sharer: PRIYA,
    ingredientId: null,
    title: "Sourdough loaf",
    description: "",
    quantityText: "1 loaf",
    quantity: null,
    unit: null,
    isPartial: false,
    storage: null,
    photoKey: null,
    foodId: "bread",
    category: "bakery",
    dateKind: "best_before",
    dateValue: "2027-03-12",
    dateEstimated: false,
    areaCell: HOME_CELL,
    distanceKm: 0,
    pickupFrom: NOW.toISOString(),
    pickupTo: addHours(NOW, 3).toISOString(),
    state: "open",
    isLive: true,
    postedAt: subHours(NOW, 1).toISOString(),
    requests: [],
    ...overrides,
  };
}

/** @returns {import("@/api/schema").ShareRequest} A pending request of Alex's. */
export function buildRequest(overrides) {
  return {
    id: "request",
    listingId: "listing",
    receiver: ALEX,
    message: "",
    state: "pending",
    isLive: true,
    createdAt: NOW.toISOString(),
    acceptedAt: null,
    unreadCount: 0,
    ...overrides,
  };
}

/** @returns {import("@/api/schema").ChatMessage} */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    sequence,
    senderId: PRIYA.id,
    body: `Message ${sequence}`,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

/** @returns {import("@/api/schema").Case} One open report about the listing of `buildListing`. */
export function buildCase() {
  const listing = buildListing();
  const report = {
    id: "report",
    reason: "spoiled",
    comment: "",
    snapshot: { listing, messages: [] },
    photoKey: null,
    createdAt: NOW.toISOString(),
  };
  return {
    targetType: "listing",
    targetId: listing.id,
    subject: listing.sharer,
    isHidden: false,
    reports: [report],
  };
}
