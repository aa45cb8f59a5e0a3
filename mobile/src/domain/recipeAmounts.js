// `scale` is the chosen number of servings divided by the recipe's own.
import sumBy from "lodash/sumBy";

import { translate } from "@/constants/i18n";

import { formatAmount, formatQuantity, subtractQuantities } from "./quantity";

const QUARTER_SYMBOLS = ["", "¼", "½", "¾"];
// Conversions between units are estimates, so a stock this close to the amount counts as enough.
const MIN_STOCK_RATIO = 0.9;

/** "150 g", "1½ tbsp" or "2 cloves". */
export function formatLineAmount({ quantity, unit }, scale) {
  const value = Number(quantity) * scale;
  if (unit === "g" || unit === "ml") {
    return formatQuantity(Math.max(1, roundToStep(value, value < 30 ? 1 : 5)), unit);
  }
  const quarterCount = Math.max(1, Math.round(value * 4));
  const amount = `${Math.floor(quarterCount / 4) || ""}${QUARTER_SYMBOLS[quarterCount % 4]}`;
  return translate(`recipes.amount.${unit}`, { amount, count: Math.ceil(quarterCount / 4) });
}

export function hasEnoughStock({ packs, stockQuantities }, scale) {
  const stockRatio = sumBy(packs, (pack) => Number(pack.quantity) / stockQuantities[pack.unit]);
  return stockRatio >= scale * MIN_STOCK_RATIO;
}

/**
 * Takes each line's amount from its packs in order.
 * @returns {Record<string, string>} The quantity that is left, by ingredient ID.
 */
export function calculateRemainders(ownedLines, scale) {
  const remainders = {};
  for (const { packs, stockQuantities } of ownedLines) {
    let outstandingScale = scale;
    for (const { id, quantity, unit } of packs) {
      const available = remainders[id] ?? quantity;
      const required = roundUsedAmount(stockQuantities[unit] * outstandingScale, unit);
      remainders[id] = subtractQuantities(available, required);
      outstandingScale = Math.max(0, outstandingScale - Number(available) / stockQuantities[unit]);
    }
  }
  return remainders;
}

/** Rounds to what a person would enter: 1.75 carrots, not 1.823. */
function roundUsedAmount(value, unit) {
  const countStep = value < 1 ? 0.05 : 0.25;
  const steps = { g: 1, ml: 1, kg: 0.001, l: 0.001, pcs: countStep, pack: countStep };
  return formatAmount(roundToStep(value, steps[unit]));
}

function roundToStep(value, step) {
  return Math.round(value / step) * step;
}
