import max from "lodash/max";
import min from "lodash/min";

import { getCatalogRule } from "./catalog";
import { addCalendarDays } from "./dates";
import { hasDate, isPastUseBy } from "./expiry";
import { getEstimatedDateKind, getOpenedDays, getShelfLifeDays, getThawedDays } from "./shelfLife";

/**
 * @typedef {object} DateChange
 * @property {object} fields The fields to write. They never replace a printed date.
 * @property {object | null} offeredFields The estimate that the user may accept for a printed date.
 */

/** Returns the date fields for `foodId`, `category`, `storage`, `purchasedOn` and `openedOn`. */
export function estimateDate(ingredient) {
  return {
    dateKind: getEstimatedDateKind(ingredient),
    dateValue: estimateFromPurchase(ingredient, ingredient.storage),
    dateEstimated: true,
  };
}

/**
 * Freezes, thaws, or moves between fridge and pantry.
 * @returns {DateChange}
 */
export function moveIngredient(ingredient, storage, today) {
  const fields = { storage };
  if (storage === ingredient.storage || !hasDate(ingredient) || isPastUseBy(ingredient, today)) {
    return { fields, offeredFields: null };
  }
  return buildDateChange(ingredient, fields, estimateAfterMove(ingredient, storage, today));
}

/** @returns {DateChange} */
export function openIngredient(ingredient, today) {
  const fields = { openedOn: today };
  if (!hasDate(ingredient)) {
    return { fields, offeredFields: null };
  }
  const { storage, dateValue } = ingredient;
  const estimate = limitByOpening({ ...ingredient, ...fields }, storage, dateValue);
  return buildDateChange(ingredient, fields, estimate);
}

/** Bread and dry goods return to the pantry; everything else thaws in the fridge. */
export function getThawStorage(ingredient) {
  const { category, storage, shelfLife } = getCatalogRule(ingredient);
  const isShelfStable =
    ["bakery", "dry"].includes(category) && shelfLife.openedStorage !== "fridge";
  return isShelfStable ? storage : "fridge";
}

function estimateAfterMove(ingredient, storage, today) {
  const { dateValue } = ingredient;
  if (storage === "freezer") {
    return max([dateValue, estimateFromPurchase(ingredient, storage)]);
  }
  if (ingredient.storage === "freezer") {
    return addCalendarDays(today, getThawedDays(ingredient, storage));
  }
  if (!ingredient.dateEstimated) {
    return dateValue;
  }
  if (dateValue === estimateFromPurchase(ingredient, ingredient.storage)) {
    return estimateFromPurchase(ingredient, storage);
  }
  // The estimate counts from thawing, so the purchase date no longer applies.
  return min([dateValue, addCalendarDays(today, getShelfLifeDays(ingredient, storage))]);
}

function estimateFromPurchase(ingredient, storage) {
  const dateValue = addCalendarDays(ingredient.purchasedOn, getShelfLifeDays(ingredient, storage));
  return limitByOpening(ingredient, storage, dateValue);
}

function limitByOpening(ingredient, storage, dateValue) {
  const openedDays = getOpenedDays(ingredient, storage);
  if (!ingredient.openedOn || openedDays === null) {
    return dateValue;
  }
  return min([dateValue, addCalendarDays(ingredient.openedOn, openedDays)]);
}

function buildDateChange(ingredient, fields, dateValue) {
  if (dateValue === ingredient.dateValue) {
    return { fields, offeredFields: null };
  }
  const { dateKind, printedDate = null } = ingredient;
  // The date fields sync as one group, so a change carries all four.
  const dateFields = { dateKind, dateValue, dateEstimated: true, printedDate };
  if (ingredient.dateEstimated) {
    return { fields: { ...fields, ...dateFields }, offeredFields: null };
  }
  const offeredFields = {
    ...dateFields,
    dateKind: dateKind === "use_by" ? dateKind : getEstimatedDateKind(ingredient),
    printedDate: ingredient.dateValue,
  };
  return { fields, offeredFields };
}
