import { addCalendarDays } from "./dates";

const BEST_BEFORE_GRACE_DAYS = 30;

/** Returns the last calendar date on which the food may be collected, or null if it has no date. */
export function getLastPickupDate({ dateKind, dateValue, printedDate }) {
  if (dateKind === "none" || !dateValue) {
    return null;
  }
  const earliestDate = printedDate && printedDate < dateValue ? printedDate : dateValue;
  return addCalendarDays(earliestDate, dateKind === "use_by" ? 0 : BEST_BEFORE_GRACE_DAYS);
}

/**
 * Mirrors the server's `get_listing_restriction`.
 * @returns {"cooked" | "past_use_by" | "past_best_before_limit" | null} Null if it can be shared.
 */
export function getListingRestriction(food, today) {
  if (food.category === "cooked") {
    return "cooked";
  }
  const lastPickupDate = getLastPickupDate(food);
  if (lastPickupDate === null || today <= lastPickupDate) {
    return null;
  }
  return food.dateKind === "use_by" ? "past_use_by" : "past_best_before_limit";
}
