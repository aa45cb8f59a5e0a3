import { getExpiryStatus, isExpiringSoon } from "./expiry";

const STATUSES_BY_URGENCY = ["expired", "today", "soon", "check_before_use"];

/** Returns the ingredients that need attention with their `expiryStatus`, most urgent first. */
export function listDueFoods(ingredients, today, leadDays) {
  return ingredients
    .flatMap((ingredient) => {
      const expiryStatus = getExpiryStatus(ingredient, today, leadDays);
      return STATUSES_BY_URGENCY.includes(expiryStatus) ? { ...ingredient, expiryStatus } : [];
    })
    .sort(compareUrgency);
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

function compareUrgency(first, second) {
  return (
    STATUSES_BY_URGENCY.indexOf(first.expiryStatus) -
      STATUSES_BY_URGENCY.indexOf(second.expiryStatus) ||
    compareCodeUnits(first.dateValue, second.dateValue) ||
    compareCodeUnits(first.name, second.name)
  );
}

/** Unlike `localeCompare`, this gives the server's order. */
function compareCodeUnits(first, second) {
  return Number(first > second) - Number(first < second);
}
