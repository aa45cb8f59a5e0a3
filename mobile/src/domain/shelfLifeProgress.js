import { countDaysBetween } from "./dates";

/**
 * Returns the days from purchase to `dateValue`, and how many of them remain. Food that is due
 * today keeps one remaining day, so that its bar is not empty.
 */
export function getShelfLifeProgress({ purchasedOn, dateValue }, today) {
  const remainingDays = Math.max(1, countDaysBetween(today, dateValue));
  const totalDays = Math.max(remainingDays, countDaysBetween(purchasedOn, dateValue));
  return { remainingDays, totalDays };
}
