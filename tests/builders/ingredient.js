import { COLLECTIONS } from "@/sync/collections";

import { buildProfile } from "./profile";
import { NOW, TODAY } from "./time";

const DAY_MS = 86_400_000;

let rowCount = 0;

/** Each row has a new ID, and was created yesterday, just after the previous row. */
function buildRowMetadata() {
  rowCount += 1;
  const createdAt = new Date(NOW.getTime() - DAY_MS + rowCount).toISOString();
  return {
    id: `10000000-0000-4000-8000-${rowCount.toString(16).padStart(12, "0")}`,
    ownerId: buildProfile().id,
    createdAt,
    updatedAt: createdAt,
  };
}

/**
 * `daysLeft` sets `dateValue` relative to TODAY.
 *
 * @returns {import("@/api/schema").Ingredient}
 */
export function buildIngredient({ daysLeft = 5, ...overrides } = {}) {
  return {
    ...buildRowMetadata(),
    ...COLLECTIONS.ingredients.defaults,
    name: "Milk",
    category: "dairy",
    quantity: "1.000",
    unit: "l",
    storage: "fridge",
    purchasedOn: TODAY,
    dateKind: "use_by",
    dateValue: new Date(Date.parse(TODAY) + daysLeft * DAY_MS).toISOString().slice(0, 10),
    ...overrides,
  };
}

/** @returns {import("@/api/schema").ShoppingItem} */
export function buildShoppingItem(overrides) {
  return {
    ...buildRowMetadata(),
    ...COLLECTIONS.shoppingItems.defaults,
    name: "Lemons",
    category: "produce",
    quantity: "1.000",
    ...overrides,
  };
}
