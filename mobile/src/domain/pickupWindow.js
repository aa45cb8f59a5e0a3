import { addHours, min, parseISO, roundToNearestMinutes, subHours, subMinutes } from "date-fns";

import { addCalendarDays, toCalendarDate } from "./dates";
import { clampToLastPickupDate } from "./listingEligibility";

const MAX_ADVANCE_HOURS = 7 * 24;
const START_TOLERANCE_HOURS = 1;
const START_STEP_MINUTES = 15;
const DEFAULT_END_TIME = "20:00";

/** From now until tomorrow evening, as far as the food's date allows. Both are ISO timestamps. */
export function getDefaultPickupWindow(food, now) {
  const tomorrow = addCalendarDays(toCalendarDate(now), 1);
  const defaultEnd = parseISO(`${tomorrow}T${DEFAULT_END_TIME}`);
  const end = min([defaultEnd, parseISO(`${clampToLastPickupDate(tomorrow, food)}T23:59:59`)]);
  const nextStep = roundToNearestMinutes(now, {
    nearestTo: START_STEP_MINUTES,
    roundingMethod: "ceil",
  });
  const start = min([nextStep, subMinutes(end, START_STEP_MINUTES)]);
  return { pickupFrom: start.toISOString(), pickupTo: end.toISOString() };
}

/** @returns {string | null} A key of `fieldErrors`. */
export function getPickupStartError(pickupFrom, now) {
  return new Date(pickupFrom) < subHours(now, START_TOLERANCE_HOURS) ? "pickup_in_past" : null;
}

/** @returns {string | null} A key of `fieldErrors`. */
export function getPickupEndError({ pickupFrom, pickupTo }, food, now) {
  const end = new Date(pickupTo);
  if (end <= now) {
    return "pickup_in_past";
  }
  if (end <= new Date(pickupFrom)) {
    return "pickup_before_start";
  }
  if (end > addHours(now, MAX_ADVANCE_HOURS)) {
    return "pickup_too_far_ahead";
  }
  const endDate = toCalendarDate(end);
  return clampToLastPickupDate(endDate, food) === endDate ? null : "pickup_after_food_date";
}
