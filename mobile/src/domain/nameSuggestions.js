import uniqBy from "lodash/uniqBy";

import { getFood } from "./catalog";
import { suggestFoods } from "./foodMatching";
import { getNameKey, normalizeText } from "./foodNames";
import { parseQuickEntryList } from "./quickEntry";

const MAX_SUGGESTION_COUNT = 8;
const MAX_SEARCHED_ENTRY_COUNT = 300;
const STAPLE_FOOD_IDS = ["milk", "egg", "bread", "butter", "cheese", "tomato"];
const ENDS_WITH_SEPARATOR_PATTERN = /[,;]\s*$/;

/**
 * Completes the last food in `text`, so that "milk, 6 eg" offers "milk, 6 Eggs". The household's
 * `recentEntries` come before the catalog's foods.
 * @returns {{ name, foodId, category, query: string, completedText: string }[]}
 */
export function suggestNames(text, recentEntries) {
  const { before, query, after } = locateLastName(text.replace(/\s+/g, " "));
  const wordStart = ` ${normalizeText(query)}`;
  const entries = recentEntries
    .slice(0, MAX_SEARCHED_ENTRY_COUNT)
    .filter(({ name }) => ` ${normalizeText(name)}`.includes(wordStart));
  const foods = listCatalogFoods(query).map((food) => ({ ...food, foodId: food.id }));

  const candidates = [...entries.slice(0, MAX_SUGGESTION_COUNT), ...foods];
  return uniqBy(candidates, ({ name }) => getNameKey(name))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, foodId, category }) => ({
      name,
      foodId,
      category,
      query,
      completedText: before + name + after,
    }));
}

function locateLastName(text) {
  const query = parseQuickEntryList(text).at(-1)?.name;
  if (!query || ENDS_WITH_SEPARATOR_PATTERN.test(text)) {
    return { before: text, query: "", after: "" };
  }
  const index = text.lastIndexOf(query);
  return { before: text.slice(0, index), query, after: text.slice(index + query.length) };
}

function listCatalogFoods(query) {
  return query === "" ? STAPLE_FOOD_IDS.map(getFood) : suggestFoods(query, MAX_SUGGESTION_COUNT);
}
