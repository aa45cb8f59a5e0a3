import sortBy from "lodash/sortBy";

import { getExpiryStatus, isExpiringSoon } from "./expiry";
import { canLinkToRecipes } from "./recipeMatching";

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
    const isBestBefore = (food) => food.dateKind === "best_before";
    return { variant: "expiring", foods: sortBy(expiringFoods, ["dateValue", isBestBefore]) };
  }
  return { variant: dueFoods.length > 0 ? "pastDate" : "fresh", foods: dueFoods };
}

/** Returns the params with which the Recipes tab uses `dueFoods`, or undefined if it cannot. */
export function buildRecipeParams(dueFoods, today) {
  const [firstFood, secondFood] = dueFoods.filter((food) => canLinkToRecipes(food, today));
  if (secondFood) {
    return { isForExpiringFood: true };
  }
  return firstFood && { ingredientId: firstFood.id };
}
