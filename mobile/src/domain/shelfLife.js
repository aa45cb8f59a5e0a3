import { getCatalogRule } from "./catalog";

/** Returns the days from purchase for anything with a `category` and optionally a `foodId`. */
export function getShelfLifeDays(ingredient, storage) {
  return getCatalogRule(ingredient).shelfLife[storage];
}

/** @returns {number | null} Null if opening makes no difference, as in the freezer. */
export function getOpenedDays(ingredient, storage) {
  return storage === "freezer" ? null : getCatalogRule(ingredient).shelfLife.opened;
}

/** Returns the days from the move out of the freezer into `storage`. */
export function getThawedDays(ingredient, storage) {
  const { shelfLife } = getCatalogRule(ingredient);
  const openedDays = ingredient.openedOn ? shelfLife.opened : null;
  return Math.min(shelfLife.thawed, shelfLife[storage], openedDays ?? Infinity);
}

/** @returns {"use_by" | "best_before"} */
export function getEstimatedDateKind(ingredient) {
  return getCatalogRule(ingredient).dateKind;
}

/** Returns where the ingredient belongs if it does not keep in its `storage`, otherwise null. */
export function getRecommendedStorage(ingredient) {
  const { storage, shelfLife } = getCatalogRule(ingredient);
  if (shelfLife[ingredient.storage] === 0) {
    return storage;
  }
  const isOpenInPantry = Boolean(ingredient.openedOn) && ingredient.storage === "pantry";
  return isOpenInPantry && shelfLife.openedStorage === "fridge" ? "fridge" : null;
}
