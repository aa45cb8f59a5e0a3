import { buildProfile } from "./profile";
import { NOW, TODAY } from "./time";

/** @returns {import("@/api/schema").RecipeLine} */
export function buildRecipeLine(overrides) {
  const foodId = overrides?.foodId === undefined ? "egg" : overrides.foodId;
  return {
    name: "eggs",
    foodId,
    quantity: "3",
    unit: "pcs",
    isOptional: false,
    isStaple: false,
    ingredientIds: [],
    acceptedFoodIds: foodId ? [foodId] : [],
    stockQuantities: { pcs: 3, pack: 0.5, g: 165, kg: 0.165, ml: 165, l: 0.165 },
    ...overrides,
  };
}

export function buildRiceLine(overrides) {
  return buildRecipeLine({
    name: "rice",
    foodId: "rice",
    quantity: "150",
    unit: "g",
    stockQuantities: { pcs: 0.15, pack: 0.15, g: 150, kg: 0.15, ml: 150, l: 0.15 },
    ...overrides,
  });
}

/** @returns {import("@/api/schema").Recipe} */
export function buildRecipe(overrides) {
  return {
    id: "50000000-0000-4000-8000-000000000001",
    ownerId: buildProfile().id,
    rank: 0,
    title: "Egg fried rice",
    picture: "cooked-rice",
    minutes: 25,
    servings: 2,
    lines: [buildRiceLine(), buildRecipeLine()],
    steps: ["Boil the rice.", "Fry it with the eggs."],
    extras: [],
    usedIngredientIds: [],
    missing: [],
    diet: "vegetarian",
    allergens: ["eggs"],
    hasUnknownFood: false,
    saved: false,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

/** @returns {import("@/api/schema").SuggestionOverview} Other overrides go to its `suggestion`. */
export function buildOverview({
  recipes = [buildRecipe()],
  remainingCount = 9,
  ...overrides
} = {}) {
  const suggestion = {
    id: "50000000-0000-4000-8000-000000000002",
    localDate: TODAY,
    ingredientId: null,
    shortfallReason: null,
    ...overrides,
  };
  return { suggestion, recipes, remainingCount, dailyLimit: 10 };
}
