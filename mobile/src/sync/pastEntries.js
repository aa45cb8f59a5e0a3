import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

export const MAX_PAST_ENTRY_COUNT = 1000;

const ENTRY_FIELDS = [
  "name",
  "foodId",
  "brand",
  "barcode",
  "category",
  "quantity",
  "unit",
  "initialQuantity",
  "initialUnit",
  "storage",
  "initialStorage",
  "dateKind",
  "status",
  "statusChangedAt",
  "createdAt",
];

/** A deleted row counts as a mistake, not as food that the household had. */
export function isPastIngredient(ingredient) {
  return ingredient.status !== "active" && !ingredient.deleted;
}

export function sortNewestFirst(entries, timestampField = "createdAt") {
  return sortBy(entries, (entry) => -Date.parse(entry[timestampField]));
}

/** Adds `ingredients` to `pastEntries`, keeping the newest entry of each name and barcode. */
export function addPastEntries(pastEntries, ingredients) {
  if (ingredients.length === 0) {
    return pastEntries;
  }
  const newEntries = ingredients.map((ingredient) => pick(ingredient, ENTRY_FIELDS));
  const entries = sortNewestFirst([...newEntries, ...pastEntries]);
  const getEntryKey = ({ barcode, name }) => `${barcode}:${name.toLowerCase()}`;
  return uniqBy(entries, getEntryKey).slice(0, MAX_PAST_ENTRY_COUNT);
}
