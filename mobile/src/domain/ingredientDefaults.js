/** What the server gives to the optional fields that a new ingredient omits. */
export const INGREDIENT_DEFAULTS = {
  foodId: null,
  brand: null,
  barcode: null,
  initialStorage: null,
  openedOn: null,
  dateValue: null,
  dateEstimated: false,
  printedDate: null,
  status: "active",
  statusChangedAt: null,
  recipeTitle: null,
  source: "manual",
  scanId: null,
  cropKey: null,
  note: null,
  deleted: false,
};
