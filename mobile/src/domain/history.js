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

/** "500 g · to Grace", "50 g · Sunday pancakes" or "150 g · 3 days over". */
export function describePastItem(item) {
  const { receiverName, recipeTitle } = item;
  const destination = receiverName
    ? translate("history.toReceiver", { name: receiverName })
    : recipeTitle;
  return joinDetails(formatQuantity(item.quantity, item.unit), destination ?? describeTiming(item));
}

/**
 * Compares the last two complete weeks with the two before them.
 * @returns {"inactive" | "nothingSaved" | "noWaste" | "improving" | "steady"}
 */
export function getWasteTrend({ savedPercent, counts, weeks }) {
  if (savedPercent === null) {
    return "inactive";
  }
  if (savedPercent === 0) {
    return "nothingSaved";
  }
  if (counts.discarded === 0) {
    return "noWaste";
  }
  const isImproving = sumDiscarded(weeks.slice(-3, -1)) < sumDiscarded(weeks.slice(-5, -3));
  return isImproving ? "improving" : "steady";
}

/** Counts from the day on which the food left. Null for food without a date. */
function describeTiming(item) {
  const count = getDaysLeft(item, toCalendarDate(item.statusChangedAt));
  if (count === null) {
    return null;
  }
  return count < 0 ? formatDaysLeft(count) : translate("history.daysToSpare", { count });
}

function sumDiscarded(weeks) {
  return sumBy(weeks, "discardedCount");
}
