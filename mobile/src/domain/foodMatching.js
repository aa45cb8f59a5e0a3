import { getCatalogRule } from "./catalog";
import { correctStem, findFoodByStems, listSearchTerms } from "./foodIndex";
import { applyModifiers } from "./foodModifiers";
import { normalizeName, foldText } from "./foodNames";
import { findHeadFood } from "./foodPhrases";

// Twice the longest valid name; bounds the work for pasted text.
const MAX_TEXT_LENGTH = 120;
// A short word is one edit away from many others, so its correction must complete a whole name.
const MIN_TYPO_LENGTH_IN_NAME = 4;
const MIN_TYPO_LENGTH_IN_PHRASE = 6;
const ACCOMPANIMENT_WORDS = ["in", "with", "without", "no", "for"];

/**
 * Finds the catalog's food for a name as people type it. `category` differs from the food's own
 * after a modifier, as in "frozen salmon". An unknown name has a null `food`.
 * @returns {{ food: object | null, category: string, storage: string }}
 */
export function matchFood(text) {
  const stems = normalizeName(text.slice(0, MAX_TEXT_LENGTH)).split(" ");
  const { food, category } =
    matchExactName(stems) ?? matchMistypedName(stems) ?? matchPhrases(stems);
  return { food, category, storage: getCatalogRule({ foodId: food?.id, category }).storage };
}

/** True if `text` contains a catalog name without a typo. */
export function mentionsFood(text) {
  return findHeadFood(normalizeName(text.slice(0, MAX_TEXT_LENGTH)).split(" ")) !== null;
}

/** Returns up to `limit` foods with a word that starts with `prefix`, the likeliest first. */
export function suggestFoods(prefix, limit) {
  const query = foldText(prefix.slice(0, MAX_TEXT_LENGTH));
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

function matchMistypedName(stems) {
  const correctedStems = correctStems(stems, MIN_TYPO_LENGTH_IN_NAME);
  return isOtherWord(stems.join(""), correctedStems.join(""))
    ? null
    : matchExactName(correctedStems);
}

/** With one letter replaced, the shortest words are usually real words too: "lamp" is not lamb. */
function isOtherWord(word, correction) {
  const isShort = [word, correction].every(({ length }) => length === MIN_TYPO_LENGTH_IN_NAME);
  return isShort && Array.from(word).some((letter) => !correction.includes(letter));
}

function matchPhrases(stems) {
  const correctedStems = correctStems(stems, MIN_TYPO_LENGTH_IN_PHRASE);
  const food = findHeadFood(dropAccompaniment(correctedStems));
  // Correction can repair a modifier or replace it, so both spellings are searched.
  const modifierStems = [stems, correctedStems].flatMap(dropAccompaniment);
  return applyModifiers(modifierStems.join(" "), food ?? findHeadFood(correctedStems));
}

function correctStems(stems, minLength) {
  return stems.map((stem) => (stem.length < minLength ? stem : correctStem(stem)));
}

/** "Tuna in olive oil" is tuna, and "chicken with lemon" is chicken. */
function dropAccompaniment(stems) {
  const index = stems.findIndex((stem) => ACCOMPANIMENT_WORDS.includes(stem));
  return index > 0 ? stems.slice(0, index) : stems;
}

/** Returns the index of the first criterion that the term meets, so lower is better. */
function rankTerm({ text, food, isSynonym }, query) {
  const isPrefix = text.startsWith(query);
  return [
    text === query,
    isPrefix && !isSynonym && food.isStaple,
    isPrefix && !isSynonym,
    isPrefix,
    !isSynonym,
    true,
  ].indexOf(true);
}
