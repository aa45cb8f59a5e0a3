import { getCatalogRule } from "./catalog";
import { correctStem, findFoodByStems, listSearchTerms } from "./foodIndex";
import { applyModifiers } from "./foodModifiers";
import { normalizeName, normalizeText } from "./foodNames";
import { findHeadFood } from "./foodPhrases";

export { normalizeName, normalizeText };

// Twice the longest valid name; bounds the work for pasted text.
const MAX_TEXT_LENGTH = 120;
// A short word is one edit away from too many others, unless it is the whole name.
const MIN_TYPO_LENGTH = 4;
const MIN_TYPO_LENGTH_IN_PHRASE = 5;

/**
 * Finds the catalog's food for a name as people type it. `category` differs from the food's own
 * after a modifier, as in "frozen salmon". An unknown name has a null `food`.
 * @returns {{ food: object | null, category: string, storage: string }}
 */
export function matchFood(text) {
  const stems = normalizeName(text.slice(0, MAX_TEXT_LENGTH)).split(" ");
  const { food, category } = matchExactName(stems) ?? matchWords(stems);
  return { food, category, storage: getCatalogRule({ foodId: food?.id, category }).storage };
}

/** Returns up to `limit` foods with a word that starts with `prefix`, the likeliest first. */
export function suggestFoods(prefix, limit) {
  const query = normalizeText(prefix.slice(0, MAX_TEXT_LENGTH));
  if (query === "") {
    return [];
  }
  const laterWordQuery = ` ${query}`;
  const foods = listSearchTerms()
    .filter(({ text }) => text.startsWith(query) || text.includes(laterWordQuery))
    .map((term) => ({ food: term.food, rank: rankTerm(term, query), length: term.text.length }))
    .sort((left, right) => left.rank - right.rank || left.length - right.length)
    .map(({ food }) => food);
  const suggestions = foods.length > 0 ? foods : [matchFood(query).food].filter(Boolean);
  return [...new Set(suggestions)].slice(0, limit);
}

function matchExactName(stems) {
  const food = findFoodByStems(stems);
  return food && { food, category: food.category };
}

function matchWords(stems) {
  const minLength = stems.length === 1 ? MIN_TYPO_LENGTH : MIN_TYPO_LENGTH_IN_PHRASE;
  const correctedStems = stems.map((stem) => (stem.length < minLength ? stem : correctStem(stem)));
  const food = findHeadFood(dropAccompaniment(correctedStems)) ?? findHeadFood(correctedStems);
  // A modifier counts in either spelling, since correction can both repair and replace one.
  const name = [...stems, ...correctedStems].join(" ");
  return matchExactName(correctedStems) ?? applyModifiers(name, food);
}

/** "Tuna in olive oil" is tuna, and "chicken with lemon" is chicken. */
function dropAccompaniment(stems) {
  const index = stems.findIndex((stem) => ["in", "with", "without", "no", "for"].includes(stem));
  return index > 0 ? stems.slice(0, index) : stems;
}

function rankTerm({ text, isSynonym }, query) {
  if (text === query) {
    return 0;
  }
  return (text.startsWith(query) ? 1 : 3) + (isSynonym ? 1 : 0);
}
