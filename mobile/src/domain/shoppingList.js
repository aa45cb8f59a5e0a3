import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { formatList, translate } from "@/constants/i18n";

import { isPastUseBy } from "./expiry";
import { normalizeName } from "./foodNames";
import { addQuantities, formatQuantity } from "./quantity";

const MAX_REPEAT_SUGGESTION_COUNT = 10;

/** Newest first, so that an added item appears above the keyboard. */
export function sortShoppingItems(items) {
  return sortBy(items, [(item) => -Date.parse(item.createdAt), "name"]);
}

/** Totals the ingredients per food and unit, for `describeHomeStock`. Food past use-by is left out. */
export function buildHomeStock(ingredients, today) {
  const homeStock = new Map();
  for (const ingredient of ingredients.filter((row) => !isPastUseBy(row, today))) {
    const stockKey = getStockKey(ingredient);
    const totals = homeStock.get(stockKey) ?? {};
    totals[ingredient.unit] = addQuantities(totals[ingredient.unit] ?? "0", ingredient.quantity);
    homeStock.set(stockKey, totals);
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

/** Returns the most recent of `finishedIngredients` whose food is not among `ownedOrListedRows`. */
export function suggestRepeatPurchases(finishedIngredients, ownedOrListedRows) {
  const excludedKeys = new Set(ownedOrListedRows.map(getStockKey));
  return uniqBy(finishedIngredients, getStockKey)
    .filter((ingredient) => !excludedKeys.has(getStockKey(ingredient)))
    .slice(0, MAX_REPEAT_SUGGESTION_COUNT);
}

function getStockKey({ foodId, name }) {
  return foodId ?? normalizeName(name);
}
