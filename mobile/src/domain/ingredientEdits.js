import { getChosenFields, parseEntryName } from "./entryValues";
import { matchFood } from "./foodMatching";
import { estimateDate, moveIngredient } from "./ingredientDates";
import { compareQuantities } from "./quantity";

const NO_DATE = { dateKind: "none", dateValue: null, dateEstimated: false, printedDate: null };
// An edited amount may be a correction or a remainder, so the initial amount is no longer known.
const NO_INITIAL_AMOUNT = { initialQuantity: null, initialUnit: null };
const ESTIMATE_INPUTS = ["foodId", "category", "purchasedOn"];

/**
 * Applies the form's `values` to the `stored` ingredient.
 * @returns {{ ingredient: object, offeredDate: string | null }} `offeredDate` is the estimate
 *   that a move offers in place of a printed date. `values.estimatePolicy` accepts it.
 */
export function applyEdits(stored, values, today) {
  const { storage = stored.storage, ...chosenFields } = getChosenFields(values);
  const described = {
    ...stored,
    ...getRenamedFields(stored, values),
    ...chosenFields,
    ...(isAmountEdited(stored, chosenFields) && NO_INITIAL_AMOUNT),
  };
  // The date is settled in the original storage first, so that the rules of a move apply to it.
  const dated = { ...described, ...getDateFields(stored, described, values) };
  const { fields, offeredFields } = moveIngredient(dated, storage, today);
  const moved = { ...dated, ...fields };

  if (offeredFields && values.estimatePolicy !== "never") {
    return { ingredient: { ...moved, ...offeredFields }, offeredDate: null };
  }
  if (values.estimatePolicy === "always" && dated.dateValue && !dated.dateEstimated) {
    const estimated = { ...dated, ...getEstimatedFields(dated, dated.dateKind) };
    const move = moveIngredient(estimated, storage, today);
    return { ingredient: { ...estimated, ...move.fields }, offeredDate: null };
  }
  return { ingredient: moved, offeredDate: offeredFields?.dateValue ?? null };
}

/** Returns only the fields of `edited` that differ, so that saving keeps other devices' edits. */
export function getChangedFields(stored, edited) {
  const isChanged = ([field, value]) =>
    field === "quantity"
      ? compareQuantities(value, stored.quantity) !== 0
      : value !== stored[field];
  return Object.fromEntries(Object.entries(edited).filter(isChanged));
}

function isAmountEdited(stored, { quantity = stored.quantity, unit = stored.unit }) {
  return unit !== stored.unit || compareQuantities(quantity, stored.quantity) !== 0;
}

function getRenamedFields(stored, values) {
  const name = values.name === null ? stored.name : parseEntryName(values)[0].name;
  if (name === stored.name) {
    return {};
  }
  const { food, category } = matchFood(name);
  const isOtherFood = food && food.id !== stored.foodId;
  return { name, foodId: food?.id ?? null, category: isOtherFood ? category : stored.category };
}

function getDateFields(stored, described, values) {
  const dateKind = values.dateKind ?? stored.dateKind;
  if (dateKind === "none") {
    return NO_DATE;
  }
  if (values.dateValue) {
    return { dateKind, dateValue: values.dateValue, dateEstimated: false, printedDate: null };
  }
  if (!stored.dateValue || (stored.dateEstimated && isEstimateStale(stored, described))) {
    return getEstimatedFields(described, values.dateKind);
  }
  return { dateKind };
}

/** Thawed food keeps its estimate, which counts from a day that is not stored. */
function isEstimateStale(stored, described) {
  const countsFromPurchase = stored.dateValue === estimateDate(stored).dateValue;
  return countsFromPurchase && ESTIMATE_INPUTS.some((field) => described[field] !== stored[field]);
}

function getEstimatedFields(ingredient, chosenDateKind) {
  const estimate = estimateDate(ingredient);
  return { ...estimate, dateKind: chosenDateKind ?? estimate.dateKind };
}
