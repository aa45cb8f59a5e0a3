import { distance } from "fastest-levenshtein";

import { listFoods } from "./catalog";
import { normalizeName, foldText, stemWord } from "./foodNames";

const TWO_EDIT_MIN_LENGTH = 8;

let cachedIndex = null;

/** Returns the food that has `name` as its name or as a synonym, or null. */
export function findFood(name) {
  return findFoodByStems(normalizeName(name).split(" "));
}

/** Returns the food with exactly these stems in a name. Word breaks are ignored: "corn flakes". */
export function findFoodByStems(stems) {
  return getIndex().foodsByKey.get(stems.join("")) ?? null;
}

/** @returns {{ text: string, food: object, isSynonym: boolean }[]} Normalized names and synonyms. */
export function listSearchTerms() {
  return getIndex().terms;
}

/** Returns the catalog's stem that is a small typo away from `stem`, or else `stem` itself. */
export function correctStem(stem) {
  // The first letter is rarely mistyped, and trusting it keeps "fork" from becoming "pork".
  const candidates = getIndex().stemsByInitial.get(stem[0]);
  if (!candidates || candidates.has(stem)) {
    return stem;
  }
  let closestStem = stem;
  let maxEditCount = stem.length >= TWO_EDIT_MIN_LENGTH ? 2 : 1;
  for (const candidate of candidates) {
    if (Math.abs(candidate.length - stem.length) <= maxEditCount) {
      const editCount = countEdits(stem, candidate);
      if (editCount <= maxEditCount) {
        closestStem = candidate;
        maxEditCount = editCount - 1;
      }
    }
  }
  return closestStem;
}

/** The Levenshtein distance, except that swapping two adjacent letters is one edit. */
function countEdits(left, right) {
  const editCount = distance(left, right);
  if (editCount !== 2 || left.length !== right.length) {
    return editCount;
  }
  const index = Array.from(left).findIndex((letter, position) => letter !== right[position]);
  return left[index] === right[index + 1] && left[index + 1] === right[index] ? 1 : 2;
}

// Built on first use, so that it does not delay the app's start.
function getIndex() {
  cachedIndex ??= buildIndex();
  return cachedIndex;
}

function buildIndex() {
  const terms = listFoods().flatMap((food) =>
    [food.name, ...food.synonyms].map((name) => ({
      text: foldText(name),
      food,
      isSynonym: name !== food.name,
    })),
  );
  const foodsByKey = new Map();
  const stemsByInitial = new Map();
  for (const { text, food } of terms) {
    const stems = text.split(" ").map(stemWord);
    foodsByKey.set(stems.join(""), food);
    for (const stem of stems) {
      stemsByInitial.set(stem[0], (stemsByInitial.get(stem[0]) ?? new Set()).add(stem));
    }
  }
  return { terms, foodsByKey, stemsByInitial };
}
