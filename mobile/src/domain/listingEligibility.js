import { addCalendarDays, countDaysBetween } from "./dates";

const BEST_BEFORE_GRACE_DAYS = 30;

/** Returns `calendarDate`, or the last date on which the food may be collected if that is earlier. */
export function clampToLastPickupDate(calendarDate, { dateKind, dateValue, printedDate }) {
  if (dateKind === "none" || !dateValue) {
    return calendarDate;
  }
  const sharingDate = printedDate && printedDate < dateValue ? printedDate : dateValue;
  const graceDays = dateKind === "use_by" ? 0 : BEST_BEFORE_GRACE_DAYS;
  const isTooLate = countDaysBetween(sharingDate, calendarDate) > graceDays;
  return isTooLate ? addCalendarDays(sharingDate, graceDays) : calendarDate;
}

/**
 * Mirrors the server's `get_listing_restriction`.
 * @returns {"cooked" | "past_use_by" | "past_best_before_limit" | null} Null if it can be shared.
 */
export function getListingRestriction(food, today) {
  if (food.category === "cooked") {
    return "cooked";
  }
  if (clampToLastPickupDate(today, food) === today) {
    return null;
  }
  return food.dateKind === "use_by" ? "past_use_by" : "past_best_before_limit";
}
