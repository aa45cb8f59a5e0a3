import isNil from "lodash/isNil";
import omitBy from "lodash/omitBy";

import { getCatalogRule, getFood } from "./catalog";
import { matchFood } from "./foodMatching";
import { estimateDate } from "./ingredientDates";
import { INGREDIENT_DEFAULTS } from "./ingredientDefaults";
import { compareQuantities, convertQuantity, formatDecimal } from "./quantity";

/**
 * Fills in what a name implies. Each value comes from `overrides`, then from `previousEntry` (what
 * the household last chose for this name), then from the catalog. Null and undefined are skipped.
 * @returns {{ name, foodId, category, quantity, unit, storage }}
 */
export function resolveEntry({ name, previousEntry, ...overrides }) {
  const lastChoice = previousEntry && {
    ...previousEntry,
    storage: getChosenStorage(previousEntry),
  };
  const chosen = { ...omitBy(lastChoice, isNil), ...omitBy(overrides, isNil) };
  const { food, category } = resolveFood(name, chosen);
  const foodId = chosen.foodId ?? food?.id ?? null;
  const previousAmount = previousEntry?.quantity && getPurchaseAmount(previousEntry);
  const { quantity, unit } = chooseAmount(overrides.unit, [previousAmount, food]);
  return {
    name: name.trim(),
    foodId,
    category,
    quantity: overrides.quantity ?? quantity,
    unit,
    storage: chosen.storage ?? getCatalogRule({ foodId, category }).storage,
  };
}

/** Returns every synced field of a new ingredient. A `dateValue` override is a printed date. */
export function buildNewIngredient({ today, previousEntry, ...overrides }) {
  const fields = {
    ...INGREDIENT_DEFAULTS,
    purchasedOn: today,
    ...omitBy(overrides, isNil),
    ...resolveEntry({ previousEntry, ...overrides }),
  };
  return {
    ...fields,
    initialQuantity: fields.quantity,
    initialUnit: fields.unit,
    initialStorage: fields.storage,
    ...chooseDateFields(fields, previousEntry?.dateKind),
  };
}

/** Returns the amount that was added, or null if it is not recorded. */
export function getInitialAmount({ initialQuantity, initialUnit }) {
  return initialQuantity && initialUnit
    ? { quantity: formatDecimal(initialQuantity), unit: initialUnit }
    : null;
}

export function getPurchaseAmount(ingredient) {
  return getInitialAmount(ingredient) ?? estimateInitialAmount(ingredient);
}

/** `quantity` may be a remainder, so it is raised to the food's usual pack size. */
function estimateInitialAmount({ foodId, quantity, unit }) {
  const food = getFood(foodId);
  const packSize = food && convertQuantity(food.quantity, food.unit, unit);
  const isBelowPackSize = packSize && compareQuantities(quantity, packSize) < 0;
  return { quantity: isBelowPackSize ? packSize : quantity, unit };
}

/** Freezing or thawing one pack does not say where the next one will be put. */
function getChosenStorage({ storage, initialStorage }) {
  return initialStorage && [storage, initialStorage].includes("freezer") ? initialStorage : storage;
}

function resolveFood(name, { foodId, category }) {
  const match = matchFood(name);
  const food = getFood(foodId) ?? match.food;
  return { food, category: category ?? (food === match.food ? match.category : food.category) };
}

/** A default quantity holds only in a convertible unit: 500 g of mince must not become 500 packs. */
function chooseAmount(givenUnit, defaults) {
  const amounts = defaults.filter((amount) => amount?.unit);
  const unit = givenUnit ?? amounts[0]?.unit ?? "pcs";
  const quantity = amounts
    .map((amount) => convertQuantity(amount.quantity, amount.unit, unit))
    .find(Boolean);
  return { quantity: formatDecimal(quantity ?? "1"), unit };
}

function chooseDateFields(fields, previousDateKind) {
  const estimate = estimateDate(fields);
  // A printed date outranks "no date" from last time.
  const inheritedKind = fields.dateValue && previousDateKind === "none" ? null : previousDateKind;
  const dateKind = fields.dateKind ?? inheritedKind ?? estimate.dateKind;
  if (dateKind === "none") {
    return { dateKind, dateValue: null, dateEstimated: false };
  }
  return fields.dateValue ? { dateKind } : { ...estimate, dateKind };
}
