import { compareQuantities, scaleQuantity } from "./quantity";

const PORTION_FRACTIONS = { quarter: 0.25, half: 0.5, threeQuarters: 0.75, all: 1 };

export function listPortions({ quantity }) {
  return Object.entries(PORTION_FRACTIONS).map(([name, fraction]) => ({
    name,
    quantity: scaleQuantity(quantity, fraction),
  }));
}

/** One of several pieces or packs, otherwise a quarter. */
export function getDefaultPortion({ quantity, unit }) {
  const isCounted = unit === "pcs" || unit === "pack";
  return isCounted && compareQuantities(quantity, "1") > 0
    ? "1"
    : scaleQuantity(quantity, PORTION_FRACTIONS.quarter);
}
