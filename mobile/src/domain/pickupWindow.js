import { addHours } from "date-fns/addHours";
import { isBefore } from "date-fns/isBefore";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { subHours } from "date-fns/subHours";
import { subMinutes } from "date-fns/subMinutes";

import { addCalendarDays, toCalendarDate } from "./dates";
import { clampToLastPickupDate } from "./listingEligibility";

const MAX_ADVANCE_HOURS = 7 * 24;
const START_TOLERANCE_HOURS = 1;
const START_STEP_MINUTES = 15;
const DEFAULT_END_TIME = "20:00";
const ADJUSTED_WINDOW_HOURS = 3;

/** From now until tomorrow evening, as far as the food's date allows. Both are ISO timestamps. */
export function getDefaultPickupWindow(food, now) {
  const tomorrow = addCalendarDays(toCalendarDate(now), 1);
  const defaultEnd = parseISO(`${tomorrow}T${DEFAULT_END_TIME}`);
  const end = min([defaultEnd, getLatestPickupTime(food, now)]);
  const nextStep = roundToNearestMinutes(now, {
    nearestTo: START_STEP_MINUTES,
    roundingMethod: "ceil",
  });
  const start = min([nextStep, subMinutes(end, START_STEP_MINUTES)]);
  return { pickupFrom: start.toISOString(), pickupTo: end.toISOString() };
}

/** Returns `pickupTo`, or a later timestamp if `pickupFrom` has been moved to or past it. */
export function adjustPickupEnd({ pickupFrom, pickupTo }, food, now) {
  if (isBefore(pickupFrom, pickupTo)) {
    return pickupTo;
  }
  const end = min([addHours(pickupFrom, ADJUSTED_WINDOW_HOURS), getLatestPickupTime(food, now)]);
  return isBefore(pickupFrom, end) ? end.toISOString() : pickupTo;
}

/** Returns the Date after which no window may end, whatever the food. */
export function getAdvanceLimit(now) {
  return addHours(now, MAX_ADVANCE_HOURS);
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
  if (end > getAdvanceLimit(now)) {
    return "pickup_too_far_ahead";
  }
  const endDate = toCalendarDate(end);
  return clampToLastPickupDate(endDate, food) === endDate ? null : "pickup_after_food_date";
}

function getLatestPickupTime(food, now) {
  const limit = getAdvanceLimit(now);
  const lastDate = clampToLastPickupDate(toCalendarDate(limit), food);
  return min([limit, parseISO(`${lastDate}T23:59:59`)]);
}
