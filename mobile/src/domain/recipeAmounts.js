import mapValues from "lodash/mapValues";
import sumBy from "lodash/sumBy";

import { translate } from "@/constants/i18n";

import { getFood } from "./catalog";
import { formatDecimal, formatQuantity, subtractQuantities } from "./quantity";

const QUARTER_SYMBOLS = ["", "¼", "½", "¾"];
// Conversions between units are estimates, so a stock this close to the amount counts as enough.
const MIN_STOCK_RATIO = 0.9;

/** Returns `recipe` with its amounts for `servings`. */
export function scaleRecipe(recipe, servings) {
  const lines = recipe.lines.map((line) => scaleLine(line, servings / recipe.servings));
  return { ...recipe, servings, lines };
}

/** "150 g", "1½ tbsp" or "2 cloves". */
export function formatLineAmount({ quantity, unit }) {
  const value = Number(quantity);
  if (unit === "g" || unit === "ml") {
    return formatQuantity(Math.max(1, roundToStep(value, value < 30 ? 1 : 5)), unit);
  }
  const quarterCount = Math.max(1, Math.round(value * 4));
  const amount = `${Math.floor(quarterCount / 4) || ""}${QUARTER_SYMBOLS[quarterCount % 4]}`;
  return translate(`recipes.amount.${unit}`, { amount, count: Math.ceil(quarterCount / 4) });
}

export function hasEnoughStock({ packs, stockQuantities }) {
  const stockRatio = sumBy(packs, (pack) => Number(pack.quantity) / stockQuantities[pack.unit]);
  return stockRatio >= MIN_STOCK_RATIO;
}

/**
 * Takes each line's amount from its packs in order.
 * @returns {Record<string, string>} The quantity that is left, by ingredient ID.
 */
export function calculateRemainders(ownedLines) {
  const remainders = {};
  for (const line of ownedLines) {
    let outstandingFraction = 1;
    for (const { id, quantity, unit } of line.packs) {
      const available = remainders[id] ?? quantity;
      const lineAmount = line.stockQuantities[unit];
      const required = lineAmount * outstandingFraction;
      const usedAmount = roundToStep(required, getUsageStep(line, required, unit));
      remainders[id] = subtractQuantities(available, formatDecimal(usedAmount));
      outstandingFraction = Math.max(0, outstandingFraction - Number(available) / lineAmount);
    }
  }
  return remainders;
}

function scaleLine(line, scale) {
  const baseQuantity = Number(line.quantity);
  const quantity = isCountedWhole(line)
    ? Math.max(1, Math.round(baseQuantity * scale))
    : baseQuantity * scale;
  return {
    ...line,
    quantity: String(quantity),
    stockQuantities: mapValues(line.stockQuantities, (value) => (value * quantity) / baseQuantity),
  };
}

/** Eggs, sausages, slices and cloves are used whole; an onion or half a baguette is cut to size. */
function isCountedWhole({ foodId, quantity, unit }) {
  const isCount = unit === "pcs" ? !isProduce(foodId) : unit === "slices" || unit === "cloves";
  return isCount && Number.isInteger(Number(quantity));
}

/** The precision that a person would enter: 1.75 carrots, but 2 chicken breasts. */
function getUsageStep({ foodId }, value, unit) {
  const pieceStep = value < 1 || isProduce(foodId) ? 0.25 : 1;
  return { g: 1, ml: 1, kg: 0.001, l: 0.001, pcs: pieceStep, pack: 0.25 }[unit];
}

function isProduce(foodId) {
  return getFood(foodId)?.category === "produce";
}

function roundToStep(value, step) {
  return Math.round(value / step) * step;
}
