import uniqBy from "lodash/uniqBy";

import { getNameKey } from "@/domain/foodNames";

import { sortNewestFirst } from "./pastEntries";

// Rows keep their identity, so an edit normalizes only the name of the row that it changes.
const nameKeyCache = new WeakMap();

/**
 * Indexes what the household entered last time. `entries` has the newest entry of each name, newest
 * first. Each `find` function returns an entry or undefined. Deleted rows count as mistakes.
 *
 * @param {import("@/api/schema").Ingredient[]} ingredients
 * @param {import("@/api/schema").PastEntry[]} pastEntries
 */
export function buildEntryHistory(ingredients, pastEntries) {
  const allEntries = sortNewestFirst([
    ...ingredients.filter((row) => !row.deleted),
    ...pastEntries,
  ]);
  const entries = uniqBy(allEntries, getEntryNameKey);
  const entriesByName = new Map(entries.map((entry) => [getEntryNameKey(entry), entry]));
  return {
    entries,
    findEntryByName: (name) => entriesByName.get(getNameKey(name)),
    findEntryByBarcode: (barcode) => allEntries.find((entry) => entry.barcode === barcode),
  };
}

function getEntryNameKey(entry) {
  if (!nameKeyCache.has(entry)) {
    nameKeyCache.set(entry, getNameKey(entry.name));
  }
  return nameKeyCache.get(entry);
}
