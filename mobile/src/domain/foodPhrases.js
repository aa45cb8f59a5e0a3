// Decides which food a name of several words refers to.
import { isKindOf } from "./catalog";
import { findFoodByStems } from "./foodIndex";

const MAX_PHRASE_LENGTH = 5;

// Labels and lists often put the flavour of these foods last: "Yoghurt, strawberry".
export const FLAVOURED_FOOD_IDS = new Set([
  "cereal",
  "crisps",
  "greek-yoghurt",
  "ice-cream",
  "jam",
  "juice",
  "pizza",
  "smoothie",
  "soup",
  "tea",
  "tinned-soup",
  "yoghurt",
]);
const FLAVOUR_CATEGORIES = new Set(["produce", "meat", "seafood", "dairy"]);
const FLAVOUR_FOOD_IDS = new Set(["chocolate", "honey", "salt", "vanilla-extract", "vinegar"]);

/** Returns the food that `stems` name as a whole, or null if they mention none. */
export function findHeadFood(stems) {
  const phrases = findPhrasesFromEnd(stems);
  if (phrases.length === 0) {
    return null;
  }
  // An English compound ends in its head noun: strawberry yoghurt is yoghurt.
  const [head] = phrases;
  const foods = phrases.map(({ food }) => food);
  return (
    foods.find((food) => !food.isFood) ??
    findSplitCompound(stems, head) ??
    foods.find((food) => isKindOf(food, head.food)) ??
    foods.find((food) => FLAVOURED_FOOD_IDS.has(food.id) && isFlavour(head.food)) ??
    head.food
  );
}

/** Returns the longest catalog names in `stems` that do not overlap, the last one first. */
function findPhrasesFromEnd(stems) {
  const phrases = [];
  let end = stems.length;
  while (end > 0) {
    const phrase = findPhraseEndingAt(stems, end);
    if (phrase) {
      phrases.push(phrase);
    }
    end = phrase ? phrase.start : end - 1;
  }
  return phrases;
}

function findPhraseEndingAt(stems, end) {
  for (let start = Math.max(0, end - MAX_PHRASE_LENGTH); start < end; start += 1) {
    const food = findFoodByStems(stems.slice(start, end));
    if (food) {
      return { food, start, end };
    }
  }
  return null;
}

/** Finds a compound whose words are apart or reversed: "oat barista milk", "beef, ground". */
function findSplitCompound(stems, { food, start, end }) {
  const headStems = stems.slice(start, end);
  // A dish is never reversed: a cheese pizza is not pizza cheese.
  const findReversed = (stem) =>
    food.category !== "cooked" && findFoodByStems([...headStems, stem]);
  return [...stems.slice(0, start), ...stems.slice(end)]
    .map((stem) => findFoodByStems([stem, ...headStems]) ?? findReversed(stem))
    .find(Boolean);
}

function isFlavour(food) {
  return FLAVOUR_CATEGORIES.has(food.category) || FLAVOUR_FOOD_IDS.has(food.id);
}
