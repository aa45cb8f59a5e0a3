import { matchFood, normalizeName, normalizeText, suggestFoods } from "./foodMatching";
import { parseQuickEntryList } from "./quickEntry";

const MAX_SUGGESTION_COUNT = 8;
const MAX_SEARCHED_ENTRY_COUNT = 300;
const STAPLE_NAMES = ["milk", "eggs", "bread", "butter", "cheese", "tomatoes"];
const ENDS_WITHOUT_ENTRY_PATTERN = /(?:^|[,;])\s*$/;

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

  const suggestionsByName = new Map();
  for (const { name, foodId, category } of [...entries.slice(0, MAX_SUGGESTION_COUNT), ...foods]) {
    const key = normalizeName(name);
    if (!suggestionsByName.has(key)) {
      const completedText = before + name + after;
      suggestionsByName.set(key, { name, foodId, category, query, completedText });
    }
  }
  return [...suggestionsByName.values()].slice(0, MAX_SUGGESTION_COUNT);
}

function locateLastName(text) {
  if (ENDS_WITHOUT_ENTRY_PATTERN.test(text)) {
    return { before: text, query: "", after: "" };
  }
  const query = parseQuickEntryList(text).at(-1).name;
  const index = text.lastIndexOf(query);
  return { before: text.slice(0, index), query, after: text.slice(index + query.length) };
}

function listCatalogFoods(query) {
  return query === ""
    ? STAPLE_NAMES.map((name) => matchFood(name).food)
    : suggestFoods(query, MAX_SUGGESTION_COUNT);
}
