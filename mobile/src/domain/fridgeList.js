import { getExpiryStatus, isExpiringSoon, isPastDate } from "./expiry";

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
      rows: rows.sort(compareIngredients),
      attentionCount: expiring.length + expired.length,
    };
  }).filter((group) => group.rows.length > 0);
}

// The ID breaks ties, so that rows keep their order across syncs and devices.
function compareIngredients(left, right) {
  return (
    compareStrings(getDateSortKey(left), getDateSortKey(right)) ||
    compareStrings(left.name, right.name) ||
    compareStrings(left.id, right.id)
  );
}

function getDateSortKey({ dateKind, dateValue }) {
  return (dateKind !== "none" && dateValue) || NO_DATE_SORT_KEY;
}

// `localeCompare` calls the platform's collator on Hermes, which is too slow for a long list.
function compareStrings(left, right) {
  return Number(left > right) - Number(left < right);
}
