import sortBy from "lodash/sortBy";

import { getExpiryStatus, hasDate, isExpiringSoon, isPastDate } from "./expiry";

const STORAGE_ORDER = ["fridge", "freezer", "pantry"];
const NO_DATE_SORT_KEY = "9999-12-31";

/** Returns the ingredients of each filter chip. */
export function filterIngredients(ingredients, today, leadDays) {
  const statuses = ingredients.map((ingredient) => getExpiryStatus(ingredient, today, leadDays));
  return {
    all: ingredients,
    expiring: ingredients.filter((_, index) => isExpiringSoon(statuses[index])),
    expired: ingredients.filter((_, index) => isPastDate(statuses[index])),
  };
}

/** Returns a group for each storage place that holds food, with the soonest date first. */
export function groupIngredients(ingredients, today, leadDays) {
  return STORAGE_ORDER.map((storage) => {
    const rows = ingredients.filter((ingredient) => ingredient.storage === storage);
    const { expiring, expired } = filterIngredients(rows, today, leadDays);
    return {
      storage,
      rows: sortSoonestFirst(rows),
      attentionCount: expiring.length + expired.length,
    };
  }).filter((group) => group.rows.length > 0);
}

/** The ID breaks ties, so that rows keep their order across syncs and devices. */
export function sortSoonestFirst(ingredients) {
  return sortBy(ingredients, [getDateSortKey, "name", "id"]);
}

function getDateSortKey(ingredient) {
  return hasDate(ingredient) ? ingredient.dateValue : NO_DATE_SORT_KEY;
}
