import {
  addQuantities,
  compareQuantities,
  formatAmount,
  getQuantityStep,
  MAX_QUANTITY,
  subtractQuantities,
} from "./quantity";

/** @returns {string | null} `quantity` after one step in `direction` (-1 or 1); null at a limit. */
export function stepQuantity(quantity, direction, { unit, max = MAX_QUANTITY, isZeroAllowed }) {
  const applyStep = direction > 0 ? addQuantities : subtractQuantities;
  const nextQuantity = capQuantity(applyStep(quantity, getQuantityStep(unit)), max);
  const hasMoved = compareQuantities(nextQuantity, quantity) === direction;
  return hasMoved && (isZeroAllowed || nextQuantity !== "0") ? nextQuantity : null;
}

export function capQuantity(quantity, max = MAX_QUANTITY) {
  return compareQuantities(quantity, max) > 0 ? formatAmount(max) : quantity;
}
