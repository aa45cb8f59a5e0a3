import { getFood } from "./catalog";
import { getNameKey } from "./foodNames";
import { buildIngredientCreation } from "./ingredientChanges";
import { buildNewIngredient, getPurchaseAmount, resolveEntry } from "./newIngredient";
import {
  addQuantities,
  capQuantity,
  compareQuantities,
  convertQuantity,
  parseQuantity,
} from "./quantity";
import { listItemsToBuy } from "./shoppingList";
import { capitalizeText } from "./text";

/** Writes `fields` to an item of the list, and deletes the duplicates that it stands for. */
export function buildShoppingChanges({ id, note, duplicateIds = [] }, fields) {
  return [
    buildChange(id, duplicateIds.length > 0 ? { note, ...fields } : fields),
    ...duplicateIds.map((duplicateId) => buildChange(duplicateId, { deleted: true })),
  ];
}

export function buildShoppingRemovals(items) {
  return items.flatMap((item) => buildShoppingChanges(item, { deleted: true }));
}

/**
 * Returns the changes that put `entries` on the list, merging each into an unchecked duplicate if
 * there is one. An entry is `{ name, foodId?, category?, quantity?, unit?, note?, previousEntry? }`.
 */
export function buildShoppingAdditions(entries, shoppingItems) {
  const drafts = listItemsToBuy(shoppingItems).map((item) => ({ item, fields: {} }));
  for (const entry of entries) {
    const draft = drafts.find(({ item }) => isDuplicate(entry, item));
    if (draft) {
      Object.assign(draft.fields, buildMergedFields(entry, { ...draft.item, ...draft.fields }));
    } else {
      const item = buildNewItem(entry);
      drafts.push({ item, fields: item });
    }
  }
  return drafts
    .filter(({ fields }) => Object.keys(fields).length > 0)
    .map(({ item, fields }) => buildChange(item.id, fields));
}

/** Returns the entry for "Buy again". */
export function buildRepeatEntry(ingredient) {
  const { name, foodId, category } = ingredient;
  return { name, foodId, category, ...getPurchaseAmount(ingredient) };
}

/** Returns the fields of `item` that the edit sheet's valid `values` change. */
export function buildEditedFields(item, values) {
  const name = values.name.trim();
  const { quantity = item.quantity } = parseQuantity(values.quantity);
  const note = values.note.trim() || null;
  const { foodId, category } = resolveEntry({ name });
  const hasNewAmount =
    values.unit !== item.unit || compareQuantities(quantity, item.quantity) !== 0;
  return {
    ...(name !== item.name && { name, foodId, category }),
    ...(hasNewAmount && { quantity, unit: values.unit }),
    ...(note !== item.note && { note }),
  };
}

/**
 * Removes `items` from the list, and creates an ingredient for each of them that is food. It takes
 * the item's ID, so two offline phones that put one item away create one ingredient.
 */
export function buildPutAwayChanges(items, today, findEntryByName) {
  const creations = items
    .filter(({ foodId }) => getFood(foodId)?.isFood ?? true)
    .map(({ id, name, foodId, quantity, unit }) => {
      const entry = { name, foodId, quantity, unit, previousEntry: findEntryByName(name) };
      return buildIngredientCreation(buildNewIngredient({ ...entry, today }), id);
    });
  return [...creations, ...buildShoppingRemovals(items)];
}

function buildChange(id, fields) {
  return { collection: "shoppingItems", id, fields };
}

function buildNewItem({ note = null, ...entry }) {
  const { name, foodId, category, quantity, unit } = resolveEntry(entry);
  return { name: capitalizeText(name), foodId, category, quantity, unit, note, checked: false };
}

/**
 * Compares names, because one catalog food covers several products, such as cat and dog food.
 * Amounts that cannot be added, such as 2 pcs and 500 g, stay separate items.
 */
function isDuplicate(entry, item) {
  const canAddAmounts =
    !entry.quantity || convertQuantity(entry.quantity, entry.unit, item.unit) !== null;
  return canAddAmounts && getNameKey(entry.name) === getNameKey(item.name);
}

/** An entry without an amount adds none: two people who type "milk" need it once. */
function buildMergedFields(entry, item) {
  const fields = {};
  if (entry.quantity) {
    const addedQuantity = convertQuantity(entry.quantity, entry.unit, item.unit);
    fields.quantity = capQuantity(addQuantities(item.quantity, addedQuantity));
  }
  if (entry.note && !item.note) {
    fields.note = entry.note;
  }
  return fields;
}
