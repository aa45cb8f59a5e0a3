import uniqBy from "lodash/uniqBy";

import { getFood } from "./catalog";
import { MAX_LIST_TEXT_LENGTH } from "./entryValues";
import { suggestFoods } from "./foodMatching";
import { getNameKey, foldText } from "./foodNames";
import { normalizeEntryText, parseQuickEntryList, quoteName } from "./quickEntry";

const MAX_SUGGESTION_COUNT = 8;
const MAX_SEARCHED_ENTRY_COUNT = 300;
const STAPLE_FOOD_IDS = ["milk", "egg", "bread", "butter", "cheese", "tomato"];
const ENDS_WITH_SEPARATOR_PATTERN = /[,;\n] ?$/;

/**
 * Completes the last food in `text`, so that "milk, 6 eg" offers "milk, 6 Eggs". The household's
 * `recentEntries` come before the catalog's foods. Until a letter is typed, food that is in stock
 * is left out.
 * @returns {{ name, foodId, category, query: string, completedText: string }[]}
 */
export function suggestNames(text, recentEntries) {
  const location = text.length <= MAX_LIST_TEXT_LENGTH && locateLastName(normalizeEntryText(text));
  if (!location) {
    return [];
  }
  const { before, query, after } = location;
  const wordStart = ` ${foldText(query)}`;
  const entries = recentEntries
    .slice(0, MAX_SEARCHED_ENTRY_COUNT)
    .filter(({ name }) => ` ${foldText(name)}`.includes(wordStart));
  const foods = listCatalogFoods(query).map((food) => ({ ...food, foodId: food.id }));

  return uniqBy([...entries, ...foods], ({ name }) => getNameKey(name))
    .filter(({ status }) => query !== "" || status !== "active")
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, foodId, category }) => ({
      name,
      foodId,
      category,
      query,
      completedText: before + (before.endsWith('"') ? name : quoteName(name)) + after,
    }));
}

/** Returns null if an amount interrupts the name, as in "cheddar 400 g mature". */
function locateLastName(text) {
  const query = parseQuickEntryList(text).at(-1)?.name;
  if (!query || ENDS_WITH_SEPARATOR_PATTERN.test(text)) {
    return { before: text, query: "", after: "" };
  }
  const index = text.lastIndexOf(query);
  return index < 0
    ? null
    : { before: text.slice(0, index), query, after: text.slice(index + query.length) };
}

function listCatalogFoods(query) {
  return query === "" ? STAPLE_FOOD_IDS.map(getFood) : suggestFoods(query, MAX_SUGGESTION_COUNT);
}
