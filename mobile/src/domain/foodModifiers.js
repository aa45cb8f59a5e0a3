// Words that change how a food keeps, for combinations that have no catalog row of their own.
import { belongsToAny, getFood } from "./catalog";
import { findFood } from "./foodIndex";

const TINNED_PATTERN = /\b(?:tinned|canned|tin|can|jarred)\b/;
const RAW_CATEGORIES = ["produce", "meat", "seafood"];
// With meat in the name, these are prepared dishes: "chicken pasta" does not keep for two years.
const DISH_BASE_IDS = ["pasta", "rice", "tortilla", "baguette", "bread-roll"];

// `pattern` is tested on the normalized name, and the first modifier that applies wins. `prefix`
// starts the names of the catalog's own rows. `fallbackFoodId` replaces a food that has no such row.
const MODIFIERS = [
  {
    pattern: /\b(?:frozen|frzn)\b/,
    prefix: "frozen",
    category: "frozen",
    appliesTo: () => true,
  },
  {
    pattern: TINNED_PATTERN,
    prefix: "tinned",
    category: "dry",
    fallbackFoodId: "tinned-food",
    appliesTo: (food) => [...RAW_CATEGORIES, "cooked", "dairy"].includes(food.category),
  },
  {
    pattern: /\b(?:left ?over|cooked|yesterday|last night)\b/,
    prefix: "cooked",
    category: "cooked",
    appliesTo: (food) => !["bakery", "drink", "dairy"].includes(food.category),
  },
  {
    pattern: /\b(?:dried|dehydrated|powder|powdered|instant)\b/,
    prefix: "dried",
    category: "dry",
    fallbackFoodId: null,
    appliesTo: (food) => ["produce", "dairy", "eggs", "cooked"].includes(food.category),
  },
  {
    pattern: /\b(?:pickled|preserved)\b/,
    prefix: "pickled",
    category: "condiment",
    fallbackFoodId: "pickled-vegetable",
    appliesTo: (food) => food.category === "produce",
  },
  {
    pattern: /\bfresh\b/,
    prefix: "fresh",
    category: "other",
    appliesTo: (food) => belongsToAny(food, ["pasta", "noodles"]),
  },
  {
    pattern: /\b(?:vegan|plant based|dairy free|non dairy)\b/,
    prefix: "vegan",
    category: "other",
    fallbackFoodId: null,
    appliesTo: (food) => food.category === "dairy",
  },
  {
    pattern: /\b(?:vegan|plant based|vegetarian|(?:meat|beef|chicken|fish) free|meatless|quorn)\b/,
    prefix: "vegan",
    category: "other",
    fallbackFoodId: "meat-substitute",
    appliesTo: (food) => ["meat", "seafood"].includes(food.category),
  },
  {
    pattern:
      /^roast |\b(?:roasted|grilled|fried|baked|jacket|boiled|steamed|mashed|stewed|poached)\b/,
    prefix: "cooked",
    category: "cooked",
    appliesTo: (food) => [...RAW_CATEGORIES, "eggs"].includes(food.category),
  },
  {
    pattern: /\b(?:chicken|turkey|beef|pork|lamb|ham|bacon|tuna|salmon|prawn|shrimp)\b/,
    category: "cooked",
    fallbackFoodId: null,
    appliesTo: (food) => belongsToAny(food, DISH_BASE_IDS),
  },
];

// Words that select a related row, which recipes must not confuse with the plain food.
const SUBSTITUTIONS = [
  { pattern: /\b(?:dried|dry)\b/, baseIds: ["beans", "chickpea"], foodId: "dried-beans" },
  { pattern: TINNED_PATTERN, baseIds: ["lentil"], foodId: "tinned-lentil" },
  { pattern: /\bgluten free\b/, baseIds: ["pasta"], foodId: "gluten-free-pasta" },
  { pattern: /\bgluten free\b/, baseIds: ["bread"], foodId: "gluten-free-bread" },
  {
    pattern: /\b(?:\w*berry|\w*currant|apple|cherry|fruit|lemon|lime|mango|orange|peach)\b/,
    baseIds: ["squash"],
    foodId: "cordial",
  },
  {
    pattern:
      /\b(?:\w*berry|cherry|peach|apricot|mango|lemon|rhubarb|banana|vanilla|toffee|honey)\b/,
    baseIds: ["yoghurt"],
    foodId: "flavoured-yoghurt",
  },
];

/** @returns {{ food: object | null, category: string }} The food as the words of `name` change it. */
export function applyModifiers(name, headFood) {
  const food = headFood && applySubstitutions(name, headFood);
  const modifier = MODIFIERS.find(
    ({ pattern, appliesTo }) => pattern.test(name) && (!food || (food.isFood && appliesTo(food))),
  );
  if (!modifier) {
    return { food, category: food?.category ?? "other" };
  }
  const { prefix, category, fallbackFoodId = food?.id } = modifier;
  const variant = food && prefix && findFood(`${prefix} ${food.name}`);
  return { food: variant?.category === category ? variant : getFood(fallbackFoodId), category };
}

function applySubstitutions(name, food) {
  const substitution = SUBSTITUTIONS.find(
    ({ pattern, baseIds }) => pattern.test(name) && belongsToAny(food, baseIds),
  );
  return substitution ? getFood(substitution.foodId) : food;
}
