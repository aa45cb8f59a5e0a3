// Matches a recipe against the stock on the phone, so that it stays current, also offline.
import { getFood } from "./catalog";
import { getExpiryStatus, isExpiringSoon, isPastUseBy } from "./expiry";
import { normalizeName } from "./foodNames";
import { sortSoonestFirst } from "./fridgeList";

/** False for food that a link to recipes would find no dish for, such as a finished meal. */
export function canLinkToRecipes(ingredient, today) {
  const isMeal =
    ingredient.category === "cooked" && [null, "leftovers"].includes(getRecipeFoodId(ingredient));
  return !isMeal && isUsableInRecipes(ingredient, today);
}

/** Returns the ingredients that a recipe may use, earliest date first. */
export function listUsableIngredients(ingredients, today) {
  return sortSoonestFirst(ingredients.filter((ingredient) => isUsableInRecipes(ingredient, today)));
}

/**
 * Groups the lines of `recipe`. An owned line gains `packs`, in the order of `usableIngredients`.
 * @param {import("@/api/schema").Recipe} recipe
 */
export function matchRecipe(recipe, usableIngredients) {
  const stock = usableIngredients.filter(({ id }) => !recipe.excludedIngredientIds.includes(id));
  const lines = recipe.lines
    .filter((line) => !line.isStaple)
    .map((line) => ({ ...line, packs: findPacks(line, recipe, stock) }));
  const absentLines = lines.filter((line) => line.packs.length === 0);
  return {
    ownedLines: lines.filter((line) => line.packs.length > 0),
    missingLines: absentLines.filter((line) => !line.isOptional),
    absentOptionalLines: absentLines.filter((line) => line.isOptional),
    stapleLines: recipe.lines.filter((line) => line.isStaple),
  };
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
function findPacks(line, recipe, stock) {
  const exactPacks = stock.filter((ingredient) => isSameFood(line, ingredient));
  if (exactPacks.length > 0) {
    return exactPacks;
  }
  const foodIds = line.acceptedFoodIds.filter((foodId) =>
    recipe.lines.every((otherLine) => otherLine.foodId !== foodId),
  );
  return stock.filter((ingredient) => foodIds.includes(getRecipeFoodId(ingredient)));
}

function isSameFood(line, ingredient) {
  const foodId = getRecipeFoodId(ingredient);
  if (foodId) {
    return foodId === line.foodId;
  }
  return (
    line.ingredientIds.includes(ingredient.id) ||
    (line.foodId === null && normalizeName(line.name) === normalizeName(ingredient.name))
  );
}

/** A cooked dish such as "Chicken pasta" is matched to pasta, but cannot replace it. */
function getRecipeFoodId({ foodId, category }) {
  return category === "cooked" && getFood(foodId)?.category !== "cooked" ? null : foodId;
}
