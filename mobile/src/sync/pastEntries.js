import { pickFields } from "./changes";

export const MAX_PAST_ENTRY_COUNT = 1000;

const ENTRY_FIELDS = [
  "name",
  "foodId",
  "brand",
  "barcode",
  "category",
  "quantity",
  "unit",
  "storage",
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
  return entries
    .map((entry) => ({ entry, time: Date.parse(entry[timestampField]) }))
    .sort((first, second) => second.time - first.time)
    .map(({ entry }) => entry);
}

/** Adds `ingredients` to `pastEntries`, keeping the newest entry of each name and barcode. */
export function addPastEntries(pastEntries, ingredients) {
  if (ingredients.length === 0) {
    return pastEntries;
  }
  const newEntries = ingredients.map((ingredient) => pickFields(ingredient, ENTRY_FIELDS));
  const entriesByKey = new Map();
  for (const entry of sortNewestFirst([...newEntries, ...pastEntries])) {
    const key = `${entry.barcode}:${entry.name.toLowerCase()}`;
    if (!entriesByKey.has(key)) {
      entriesByKey.set(key, entry);
    }
  }
  return [...entriesByKey.values()].slice(0, MAX_PAST_ENTRY_COUNT);
}
