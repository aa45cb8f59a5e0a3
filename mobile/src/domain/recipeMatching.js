// Matches a recipe against the stock on the phone, so that it stays current, also offline.
import union from "lodash/union";

import { getFood } from "./catalog";
import { getIngredientFacts, hasDietConflict } from "./dietFacts";
import { getExpiryStatus, isExpiringSoon, isPastUseBy } from "./expiry";
import { findFood } from "./foodIndex";
import { getNameKey } from "./foodNames";
import { sortSoonestFirst } from "./fridgeList";

/** False for food that a link to recipes would find no dish for, such as a finished meal. */
export function canLinkToRecipes(ingredient, today) {
  const isMeal =
    ingredient.category === "cooked" && [null, "leftovers"].includes(getRecipeFoodId(ingredient));
  return !isMeal && isUsableInRecipes(ingredient, today);
}

/** Returns the ingredients that a recipe may use, earliest date first. */
export function listUsableIngredients(ingredients, today, listings) {
  return sortSoonestFirst(
    ingredients.filter((row) => isUsableInRecipes(row, today) && !isReserved(row, listings)),
  );
}

/** True if one of the household's live `listings` promises all of the ingredient to a receiver. */
export function isReserved({ id }, listings) {
  return listings.some(
    ({ ingredientId, state, isPartial }) =>
      ingredientId === id && state === "reserved" && !isPartial,
  );
}

/**
 * Groups the lines of `recipe`. An owned line gains `packs`, in the order of `usableIngredients`.
 * Food that breaks the diet or allergens of `profile` fills no line.
 * @param {import("@/api/schema").Recipe} recipe
 */
export function matchRecipe(recipe, usableIngredients, profile) {
  const lines = recipe.lines
    .filter((line) => !line.isStaple)
    .map((line) => ({ ...line, packs: findPacks(line, recipe, usableIngredients, profile) }));
  const absentLines = lines.filter((line) => line.packs.length === 0);
  return {
    ownedLines: lines.filter((line) => line.packs.length > 0),
    missingLines: absentLines.filter((line) => !line.isOptional),
    absentOptionalLines: absentLines.filter((line) => line.isOptional),
    stapleLines: recipe.lines.filter((line) => line.isStaple),
  };
}

/** The recipe's own allergens, and those of the packs that fill its lines now. */
export function listAllergens(recipe, { ownedLines }) {
  const packs = ownedLines.flatMap((line) => line.packs);
  return union(recipe.allergens, ...packs.map((pack) => getPackFacts(pack).allergens)).sort();
}

export function countExpiringLines({ ownedLines }, today, leadDays) {
  const isExpiring = (pack) => isExpiringSoon(getExpiryStatus(pack, today, leadDays));
  return ownedLines.filter((line) => line.packs.some(isExpiring)).length;
}

/** Food that is sold frozen, such as peas or ice cream, is used as it is. Seafood is not. */
export function needsThawing({ storage, foodId }) {
  const food = getFood(foodId);
  const isUsedFrozen =
    food?.storage === "freezer" && getFood(food.parentId)?.category !== "seafood";
  return storage === "freezer" && !isUsedFrozen;
}

function isUsableInRecipes(ingredient, today) {
  return !isPastUseBy(ingredient, today) && (getFood(ingredient.foodId)?.isFood ?? true);
}

/** Another kind of the food is a fallback, unless the recipe needs it for a line of its own. */
function findPacks(line, recipe, stock, profile) {
  const isAllowed = (pack) => !hasDietConflict(getPackFacts(pack), profile);
  const exactPacks = stock.filter((pack) => isSameFood(line, pack) && isAllowed(pack));
  if (exactPacks.length > 0) {
    return exactPacks;
  }
  const foodIds = line.acceptedFoodIds.filter((foodId) =>
    recipe.lines.every((otherLine) => otherLine.foodId !== foodId),
  );
  return stock.filter((pack) => foodIds.includes(getRecipeFoodId(pack)) && isAllowed(pack));
}

function getPackFacts({ name, foodId }) {
  return getIngredientFacts({ name, foodId: foodId ?? findFood(name)?.id });
}

function isSameFood(line, ingredient) {
  const foodId = getRecipeFoodId(ingredient);
  if (foodId) {
    return foodId === line.foodId;
  }
  return (
    line.ingredientIds.includes(ingredient.id) ||
    (line.foodId === null && getNameKey(line.name) === getNameKey(ingredient.name))
  );
}

/** A cooked dish such as "Chicken pasta" is matched to pasta, but cannot replace it. */
function getRecipeFoodId({ foodId, category }) {
  return category === "cooked" && getFood(foodId)?.category !== "cooked" ? null : foodId;
}
