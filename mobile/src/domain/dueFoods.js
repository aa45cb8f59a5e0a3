import sortBy from "lodash/sortBy";

import { getExpiryStatus, isExpiringSoon } from "./expiry";

const STATUSES_BY_URGENCY = ["expired", "today", "soon", "check_before_use"];

/** Returns the ingredients that need attention with their `expiryStatus`, most urgent first. */
export function listDueFoods(ingredients, today, leadDays) {
  const dueFoods = ingredients.flatMap((ingredient) => {
    const expiryStatus = getExpiryStatus(ingredient, today, leadDays);
    return STATUSES_BY_URGENCY.includes(expiryStatus) ? { ...ingredient, expiryStatus } : [];
  });
  const getUrgencyRank = (food) => STATUSES_BY_URGENCY.indexOf(food.expiryStatus);
  return sortBy(dueFoods, [getUrgencyRank, "dateValue", "name"]);
}

/**
 * Selects the one fact for the summary card. Food that can still be saved takes precedence.
 * @returns {{ variant: "expiring" | "pastDate" | "fresh", foods: object[] }}
 */
export function summarizeDueFoods(dueFoods) {
  const expiringFoods = dueFoods.filter((food) => isExpiringSoon(food.expiryStatus));
  if (expiringFoods.length > 0) {
    return { variant: "expiring", foods: expiringFoods };
  }
  return { variant: dueFoods.length > 0 ? "pastDate" : "fresh", foods: dueFoods };
}
