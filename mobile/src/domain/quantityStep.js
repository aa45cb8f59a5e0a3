import { addQuantities, capQuantity, compareQuantities, subtractQuantities } from "./quantity";

// The `fine` step applies between zero and one `regular` step.
const STEPS = {
  pcs: { regular: "1", fine: "1" },
  pack: { regular: "1", fine: "1" },
  g: { regular: "50", fine: "10" },
  kg: { regular: "0.1", fine: "0.05" },
  ml: { regular: "50", fine: "10" },
  l: { regular: "0.25", fine: "0.05" },
};

/** @returns {string | null} `quantity` after one step in `direction` (-1 or 1); null at a limit. */
export function stepQuantity(quantity, direction, { unit, max, isZeroAllowed }) {
  const applyStep = direction > 0 ? increaseQuantity : decreaseQuantity;
  const nextQuantity = capQuantity(applyStep(quantity, STEPS[unit]), max);
  const hasMoved = compareQuantities(nextQuantity, quantity) === direction;
  return hasMoved && (isZeroAllowed || nextQuantity !== "0") ? nextQuantity : null;
}

function increaseQuantity(quantity, { regular, fine }) {
  return addQuantities(quantity, compareQuantities(quantity, regular) < 0 ? fine : regular);
}

function decreaseQuantity(quantity, { regular, fine }) {
  return subtractQuantities(quantity, compareQuantities(quantity, regular) > 0 ? regular : fine);
}
