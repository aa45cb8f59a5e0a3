// Tells "milk and eggs", which is a list, from "apple and blackcurrant squash", which is one food.
import range from "lodash/range";

import { belongsToAny } from "./catalog";
import { findFood } from "./foodIndex";
import { matchFood, mentionsFood } from "./foodMatching";
import { normalizeName, foldText } from "./foodNames";
import { FLAVOURED_FOOD_IDS } from "./foodPhrases";

const RAW_CATEGORIES = ["produce", "meat", "seafood", "eggs"];
const SEASONING_CATEGORIES = ["dairy", "dry", "condiment"];
const NON_FLAVOUR_IDS = ["milk", "butter", "yoghurt", "rice", "pasta", "flour", "sugar", "cereal"];
const FLAVOUR_DRINK_IDS = ["coffee", "rum"];
const BLEND_IDS = [
  "chocolate-spread",
  "flavoured-yoghurt",
  "fruit-pie",
  "garlic-butter",
  "hot-sauce",
  "jam",
  "sausage",
];
// Without their plural ending, these words are not the foods "sweets" and "greens".
const ADJECTIVE_PATTERN = /\b(?:sweet|green)$/i;
// What follows describes one food: "ravioli in tomato and meat sauce", "crisps - cheese and onion".
const DESCRIPTION_START_PATTERN = / (?:in|with|[-–]) /i;
const LEFTOVERS_PATTERN = /^left[ -]?over/i;

/** True if "`leftName` and `rightName`" names two foods. With an unknown name, it is one. */
export function areSeparateFoods(leftName, rightName) {
  const left = findCertainFood(leftName);
  const right = findCertainFood(rightName);
  if (!left || !right || isOnePhrase(leftName, rightName)) {
    return false;
  }
  // The rice of "leftover curry and rice" is not dry rice.
  if (LEFTOVERS_PATTERN.test(leftName) && [...RAW_CATEGORIES, "dry"].includes(right.category)) {
    return false;
  }
  if (endsWithFlavour(leftName) && canBeFlavour(right, rightName)) {
    return false;
  }
  const flavour = findFlavour(rightName, right);
  if (!flavour || !canBeFlavour(left, leftName)) {
    return true;
  }
  // A catalog name such as "orange juice" takes only a second flavour like its own: not "bacon".
  const isCompleteName = findFood(rightName) !== null && right.category !== "cooked";
  const isBlend = right.category === "drink" || belongsToAny(right, BLEND_IDS);
  return isCompleteName && !(isBlend && left.category === flavour.category);
}

function isOnePhrase(leftName, rightName) {
  const innerPhrase = `${leftName.split(" ").at(-1)} and ${rightName.split(" ")[0]}`;
  return (
    DESCRIPTION_START_PATTERN.test(leftName) ||
    [`${leftName} and ${rightName}`, innerPhrase].some(findFood)
  );
}

/** Accepts no typo, because "ripe and ready avocados" would then list rice. */
function findCertainFood(name) {
  return mentionsFood(name) && !ADJECTIVE_PATTERN.test(name) ? matchFood(name).food : null;
}

/** Returns the other food with which `name` starts: vinegar in "vinegar crisps". */
function findFlavour(name, food) {
  const words = foldText(name).split(" ");
  return range(1, words.length)
    .map((wordCount) => matchFood(words.slice(0, wordCount).join(" ")).food)
    .find((flavour) => flavour && !belongsToAny(food, [flavour.id]));
}

/** True for the "soup leek" of "soup leek and potato". */
function endsWithFlavour(name) {
  const words = foldText(name).split(" ");
  const [first, last] = [words[0], words.at(-1)].map(findFood);
  return FLAVOURED_FOOD_IDS.has(first?.id) && last !== null && !findFood(name);
}

/** A flavour is singular: "apples and orange juice" is a list. */
function canBeFlavour(food, name) {
  if (RAW_CATEGORIES.includes(food.category)) {
    return !/s$/i.test(name) || normalizeName(name) === foldText(name);
  }
  return SEASONING_CATEGORIES.includes(food.category)
    ? !belongsToAny(food, NON_FLAVOUR_IDS)
    : belongsToAny(food, FLAVOUR_DRINK_IDS);
}
