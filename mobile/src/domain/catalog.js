import categoryRules from "@/constants/generated/categories.json";
import foods from "@/constants/generated/foods.json";

const foodsById = new Map(foods.map((food) => [food.id, food]));
const rulesByCategory = new Map(categoryRules.map((rule) => [rule.category, rule]));

export function listFoods() {
  return foods;
}

/** Returns null for an unknown `id`, which a newer version of the app may have synced. */
export function getFood(id) {
  return foodsById.get(id) ?? null;
}

/**
 * Returns the food's row while the ingredient has that food's category, otherwise the category's.
 * Both have `storage`, `picture`, `dateKind` and `shelfLife`.
 */
export function getCatalogRule({ foodId, category }) {
  const food = getFood(foodId);
  return food?.category === category ? food : rulesByCategory.get(category);
}

export function isKindOf(food, ancestor) {
  const parent = getFood(food.parentId);
  return parent !== null && (parent === ancestor || isKindOf(parent, ancestor));
}

/** True if `food` is one of `foodIds`, or a kind of one. */
export function belongsToAny(food, foodIds) {
  return foodIds.some((id) => id === food.id || isKindOf(food, getFood(id)));
}
