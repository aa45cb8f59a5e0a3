import { isPast } from "date-fns/isPast";
import { isSameDay } from "date-fns/isSameDay";

import { joinDetails, translate } from "@/constants/i18n";

import { CELL_SIZE_KM } from "./areaCell";
import { toCalendarDate } from "./dates";
import { formatDay, formatInlineDay, formatTime } from "./dateText";
import { findAcceptedRequest, listPendingRequests } from "./listings";

/** "Today 17:00–20:00", "Today 17:00 – tomorrow 20:00" or "Until tomorrow 20:00". */
export function formatPickupWindow({ pickupFrom, pickupTo }, today) {
  const values = {
    startDay: formatDay(toCalendarDate(pickupFrom), today),
    startTime: formatTime(pickupFrom),
    endDay: formatInlineDay(toCalendarDate(pickupTo), today),
    endTime: formatTime(pickupTo),
  };
  if (isSameDay(pickupFrom, pickupTo)) {
    return translate("sharing.window.sameDay", values);
  }
  const isInProgress = isPast(pickupFrom) && !isPast(pickupTo);
  return translate(isInProgress ? "sharing.window.inProgress" : "sharing.window.multiDay", values);
}

/** Rounds to the cell size, because a finer figure would suggest an exact position. */
export function formatDistance(distanceKm) {
  const count = Math.round(distanceKm / CELL_SIZE_KM) * CELL_SIZE_KM;
  return translate("sharing.distance", { count });
}

/** "2 requests", or null if no request is pending. */
export function describePendingRequests(listing) {
  const count = listPendingRequests(listing).length;
  return count > 0 ? translate("sharing.requestCount", { count }) : null;
}

/** "On offer · 2 requests", "Reserved for Priya" or "Listing hidden". */
export function describeLiveListing(listing) {
  // Only the sharer gets the requests, so the other members of the household get no name.
  const name =
    findAcceptedRequest(listing)?.receiver.displayName ??
    translate("sharing.liveListing.neighbour");
  return joinDetails(
    translate(`sharing.liveListing.${listing.state}`, { name }),
    listing.state === "open" && describePendingRequests(listing),
  );
}
