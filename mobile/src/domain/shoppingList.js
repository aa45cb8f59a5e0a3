import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { formatList, translate } from "@/constants/i18n";

import { getFood } from "./catalog";
import { isPastUseBy } from "./expiry";
import { getNameKey } from "./foodNames";
import { addQuantities, convertQuantity, formatQuantity, getBaseUnit } from "./quantity";

const MAX_REPEAT_SUGGESTION_COUNT = 10;

/** Newest first, so that an added item appears above the keyboard. */
export function sortShoppingItems(items) {
  return sortBy(items, [(item) => -Date.parse(item.createdAt), "name"]);
}

/**
 * Returns the unchecked items, with one for each food that several offline phones added. That one
 * has the largest amount, and `duplicateIds`, which `buildShoppingChanges` deletes.
 */
export function listItemsToBuy(items) {
  const groups = groupBy(
    items.filter(({ checked }) => !checked),
    ({ name, unit }) => `${getBaseUnit(unit)}:${getNameKey(name)}`,
  );
  return Object.values(groups).flatMap(collapseDuplicates);
}

export function isListed({ name }, items) {
  return items.some((item) => getNameKey(item.name) === getNameKey(name));
}

/** Totals the ingredients per food and unit, for `describeHomeStock`. Food past use-by is left out. */
export function buildHomeStock(ingredients, today) {
  const homeStock = new Map();
  for (const ingredient of ingredients.filter((row) => !isPastUseBy(row, today))) {
    // Whole milk also counts as milk.
    for (const stockKey of [getStockKey(ingredient), ...listAncestorIds(ingredient.foodId)]) {
      const totals = homeStock.get(stockKey) ?? {};
      totals[ingredient.unit] = addQuantities(totals[ingredient.unit] ?? "0", ingredient.quantity);
      homeStock.set(stockKey, totals);
    }
  }
  return homeStock;
}

/** "500 ml at home", or null if there is none of the item's food. */
export function describeHomeStock(item, homeStock) {
  const totals = homeStock.get(getStockKey(item));
  if (!totals) {
    return null;
  }
  const quantities = Object.entries(totals).map(([unit, total]) => formatQuantity(total, unit));
  return translate("shopping.atHome", { quantity: formatList(quantities) });
}

/**
 * Returns the most recent of `finishedIngredients` whose food is not among `ownedOrListedRows`.
 * Cooked food is left out, because most of it is leftovers.
 */
export function suggestRepeatPurchases(finishedIngredients, ownedOrListedRows) {
  const excludedKeys = new Set(ownedOrListedRows.map(getStockKey));
  return uniqBy(finishedIngredients, getStockKey)
    .filter((row) => row.category !== "cooked" && !excludedKeys.has(getStockKey(row)))
    .slice(0, MAX_REPEAT_SUGGESTION_COUNT);
}

/** Items with different notes stay apart, so that no typed text is hidden. */
function collapseDuplicates(items) {
  const [note = null, ...otherNotes] = new Set(items.map((item) => item.note).filter(Boolean));
  if (items.length === 1 || otherNotes.length > 0) {
    return items;
  }
  // The order is total, so that every phone keeps the same item.
  const [keptItem, ...duplicates] = sortBy(items, [
    ({ quantity, unit }) => -convertQuantity(quantity, unit, getBaseUnit(unit)),
    "id",
  ]);
  return { ...keptItem, note, duplicateIds: duplicates.map(({ id }) => id) };
}

function getStockKey({ foodId, name }) {
  return foodId ?? getNameKey(name);
}

function listAncestorIds(foodId) {
  const parentId = getFood(foodId)?.parentId;
  return parentId ? [parentId, ...listAncestorIds(parentId)] : [];
}
