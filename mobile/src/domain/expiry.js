import { countDaysBetween } from "./dates";

export function hasDate({ dateKind, dateValue }) {
  return dateKind !== "none" && Boolean(dateValue);
}

/** @returns {number | null} Null for an ingredient without a date. */
export function getDaysLeft(ingredient, today) {
  return hasDate(ingredient) ? countDaysBetween(today, ingredient.dateValue) : null;
}

/**
 * Mirrors the server's `get_expiry_status`.
 * @returns {"fresh" | "soon" | "today" | "expired" | "check_before_use" | null}
 */
export function getExpiryStatus(ingredient, today, leadDays) {
  const daysLeft = getDaysLeft(ingredient, today);
  if (daysLeft === null) {
    return null;
  }
  if (daysLeft > leadDays) {
    return "fresh";
  }
  if (daysLeft > 0) {
    return "soon";
  }
  if (daysLeft === 0) {
    return "today";
  }
  return ingredient.dateKind === "use_by" ? "expired" : "check_before_use";
}

export function isExpiringSoon(expiryStatus) {
  return expiryStatus === "soon" || expiryStatus === "today";
}

export function isPastDate(expiryStatus) {
  return expiryStatus === "expired" || expiryStatus === "check_before_use";
}

export function isPastUseBy(ingredient, today) {
  return getExpiryStatus(ingredient, today, 0) === "expired";
}
