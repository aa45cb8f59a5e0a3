import { translate } from "@/constants/i18n";

import { getFood } from "./catalog";
import { buildIngredientChange, buildIngredientCreation } from "./ingredientChanges";
import { buildNewIngredient } from "./newIngredient";
import { compareQuantities, parseQuantity } from "./quantity";

const MAX_RECIPE_TITLE_LENGTH = 80;
// Leaves room for the rest of "recipes.cooked.leftoversName" in an ingredient name of 60.
const MAX_LEFTOVERS_TITLE_LENGTH = 48;

/** A pack appears once, although a generated recipe can list one food on two lines. */
export function listPacks(ownedLines) {
  return [...new Set(ownedLines.flatMap((line) => line.packs))];
}

/** @returns {{ quantity: string } | { errorCode: string }} `errorCode` is a key of `fieldErrors`. */
export function parseRemainder(text, pack) {
  const result = parseQuantity(text, { isZeroAllowed: true });
  return result.quantity && compareQuantities(result.quantity, pack.quantity) > 0
    ? { errorCode: "remainder_too_large" }
    : result;
}

/** `remainders` holds the quantity that is left, by ingredient ID. */
export function buildCookingChanges(recipe, packs, remainders) {
  const recipeTitle = truncateTitle(recipe, MAX_RECIPE_TITLE_LENGTH);
  return packs
    .filter((pack) => compareQuantities(remainders[pack.id], pack.quantity) !== 0)
    .map((pack) => {
      const quantity = remainders[pack.id];
      return buildIngredientChange(
        pack,
        quantity === "0" ? { status: "used", recipeTitle } : { quantity },
      );
    });
}

export function listUsedUpLines(ownedLines, remainders) {
  return ownedLines.filter(({ packs }) => packs.every((pack) => remainders[pack.id] === "0"));
}

export function buildLeftoversChange(recipe, portionCount, today) {
  const title = truncateTitle(recipe, MAX_LEFTOVERS_TITLE_LENGTH);
  const fields = buildNewIngredient({
    name: translate("recipes.cooked.leftoversName", { title }),
    today,
    foodId: "leftovers",
    category: "cooked",
    storage: "fridge",
    quantity: String(portionCount),
    unit: "pcs",
  });
  return buildIngredientCreation(fields);
}

/** Asks for the food as it is sold, and gives an amount only if one usual purchase is too little. */
export function buildShoppingEntry(line, recipe) {
  const note = translate("recipes.shoppingNote", { title: recipe.title });
  const food = getFood(line.foodId);
  if (!food) {
    return { name: line.name, note };
  }
  const { id: foodId, name, category, unit } = food;
  const required = line.stockQuantities[unit];
  const amount = required > Number(food.quantity) && { quantity: `${Math.ceil(required)}`, unit };
  return { name, foodId, category, note, ...amount };
}

function truncateTitle({ title }, maxLength) {
  return Array.from(title).slice(0, maxLength).join("").trim();
}
