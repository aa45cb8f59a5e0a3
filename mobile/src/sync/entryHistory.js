import { normalizeName } from "@/domain/foodMatching";

import { sortNewestFirst } from "./pastEntries";

// Rows keep their identity, so an edit normalizes only the name of the row that it changes.
const normalizedNames = new WeakMap();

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
  const entriesByName = new Map();
  for (const entry of allEntries) {
    const name = getNormalizedName(entry);
    if (!entriesByName.has(name)) {
      entriesByName.set(name, entry);
    }
  }
  return {
    entries: [...entriesByName.values()],
    findEntryByName: (name) => entriesByName.get(getNameKey(name)),
    findEntryByBarcode: (barcode) => allEntries.find((entry) => entry.barcode === barcode),
  };
}

function getNormalizedName(entry) {
  if (!normalizedNames.has(entry)) {
    normalizedNames.set(entry, getNameKey(entry.name));
  }
  return normalizedNames.get(entry);
}

/** A name without letters, such as an emoji, normalizes to the empty string. */
function getNameKey(name) {
  return normalizeName(name) || name;
}
