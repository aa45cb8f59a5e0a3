import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

import { joinDetails, translate } from "@/constants/i18n";

import { toCalendarDate } from "./dates";
import { formatDaysLeft } from "./dateText";
import { getDaysLeft } from "./expiry";
import { formatQuantity } from "./quantity";

/** Groups `items`, which are newest first, by local date: `{ key, rows }`. */
export function groupByDay(items) {
  const itemsByDate = groupBy(items, (item) => toCalendarDate(item.statusChangedAt));
  return Object.entries(itemsByDate).map(([key, rows]) => ({ key, rows }));
}

/** "150 g · 3 days over" or "500 ml · 2 days to spare", counted on the day the food left. */
export function describePastItem(item) {
  const quantity = formatQuantity(item.quantity, item.unit);
  const count = getDaysLeft(item, toCalendarDate(item.statusChangedAt));
  if (count === null) {
    return quantity;
  }
  const timing = count < 0 ? formatDaysLeft(count) : translate("history.daysToSpare", { count });
  return joinDetails(quantity, timing);
}

/**
 * Compares the last two complete weeks with the two before them.
 * @returns {"inactive" | "noWaste" | "improving" | "steady"}
 */
export function getWasteTrend({ savedPercent, counts, weeks }) {
  if (savedPercent === null) {
    return "inactive";
  }
  if (counts.discarded === 0) {
    return "noWaste";
  }
  const isImproving = sumDiscarded(weeks.slice(-3, -1)) < sumDiscarded(weeks.slice(-5, -3));
  return isImproving ? "improving" : "steady";
}

function sumDiscarded(weeks) {
  return sumBy(weeks, "discardedCount");
}
