import { compareQuantities } from "./quantity";

/** A given `id` makes the creation idempotent. Without one, the queue generates it. */
export function buildIngredientCreation(fields, id) {
  return { collection: "ingredients", id, fields };
}

export function buildIngredientChange({ id }, fields) {
  return { collection: "ingredients", id, fields };
}

export function buildStatusChange(ingredient, status) {
  return buildIngredientChange(ingredient, { status });
}

/** A `remainingQuantity` of 0 means "Used up", which keeps the last positive quantity. */
export function buildRemainderChange(ingredient, remainingQuantity) {
  return compareQuantities(remainingQuantity, "0") > 0
    ? buildIngredientChange(ingredient, { quantity: remainingQuantity })
    : buildStatusChange(ingredient, "used");
}
