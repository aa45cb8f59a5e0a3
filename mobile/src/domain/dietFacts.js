// Mirrors the server's recipes/diets.py and recipes/name_facts.py, and reads the same data.
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";

import diets from "@/constants/generated/diets.json";

import { findFood } from "./foodIndex";
import { normalizeName } from "./foodNames";

/**
 * @typedef {object} DietFacts A recipe has these fields too.
 * @property {string} diet The strictest diet that the food suits.
 * @property {string[]} allergens
 * @property {boolean} hasUnknownFood
 */

const MAX_TERM_WORD_COUNT = 4;
const UNKNOWN_FOOD_FACTS = { diet: "any", allergens: [], hasUnknownFood: true };

const factsByFoodId = new Map(
  diets.foodGroups.flatMap(({ foodIds, ...facts }) => foodIds.map((foodId) => [foodId, facts])),
);

/** @param {DietFacts} facts */
export function hasDietConflict(facts, { diet, avoidedAllergens }) {
  return (
    getStrictness(facts.diet) < getStrictness(diet) ||
    avoidedAllergens.some((allergen) => facts.hasUnknownFood || facts.allergens.includes(allergen))
  );
}

/**
 * Adds the foods in `name` to the matched `foodId`, then applies the claims in `name`.
 * @returns {DietFacts}
 */
export function getIngredientFacts({ name, foodId }) {
  const words = normalizeName(name).split(" ");
  const impliedIds = findTerms(words, diets.impliedFoodIds).flat();
  const parts = [foodId, ...listNamedFoodIds(words), ...impliedIds].map(
    (id) => factsByFoodId.get(id) ?? UNKNOWN_FOOD_FACTS,
  );
  const hasClaimException = diets.claimExceptions.some((word) => words.includes(word));
  const claims = hasClaimException ? [] : findTerms(words, diets.claims);
  const leastStrictPart = minBy(parts, (part) => getStrictness(part.diet));
  return {
    diet: maxBy([leastStrictPart, ...claims], ({ diet }) => getStrictness(diet)).diet,
    allergens: parts
      .flatMap((part) => part.allergens)
      .filter((allergen) => !claims.some((claim) => claim.freeOf.includes(allergen))),
    hasUnknownFood: parts.some((part) => part.hasUnknownFood),
  };
}

/** The longest term wins, so "peanut butter" does not also name butter. */
function listNamedFoodIds(words) {
  for (let count = Math.min(MAX_TERM_WORD_COUNT, words.length); count > 0; count -= 1) {
    const food = findFood(words.slice(0, count).join(" "));
    if (food || count === 1) {
      const laterIds = listNamedFoodIds(words.slice(count));
      return food?.isFood ? [food.id, ...laterIds] : laterIds;
    }
  }
  return [];
}

/** Returns the values of `valuesByTerm` whose term occurs in `words`. */
function findTerms(words, valuesByTerm) {
  const paddedName = ` ${words.join(" ")} `;
  return Object.entries(valuesByTerm)
    .filter(([term]) => paddedName.includes(` ${term} `))
    .map(([, value]) => value);
}

function getStrictness(diet) {
  return diets.strictness[diet];
}
