import { INGREDIENT_DEFAULTS } from "@/domain/ingredientDefaults";

const QUANTITY_FIELDS = ["quantity", "unit"];
const DATE_FIELDS = ["dateKind", "dateValue", "dateEstimated", "printedDate"];

/**
 * `fieldGroups` are the fields that the server merges as one value, and `defaults` are what it
 * gives to the fields that a new row omits.
 */
export const COLLECTIONS = {
  ingredients: {
    shardCount: 32,
    requiredFields: ["name", "category", ...QUANTITY_FIELDS, "storage", "purchasedOn", "dateKind"],
    fieldGroups: [QUANTITY_FIELDS, DATE_FIELDS],
    isActive: (row) => !row.deleted && row.status === "active",
    defaults: INGREDIENT_DEFAULTS,
  },
  shoppingItems: {
    shardCount: 8,
    requiredFields: ["name", "category", ...QUANTITY_FIELDS],
    fieldGroups: [QUANTITY_FIELDS],
    isActive: (row) => !row.deleted,
    defaults: {
      foodId: null,
      category: "other",
      quantity: "1",
      unit: "pcs",
      checked: false,
      note: null,
      deleted: false,
    },
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** Returns an object with `getValue(name)` under the name of each collection. */
export function mapCollections(getValue) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)]));
}
