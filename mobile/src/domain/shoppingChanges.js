import { getFood } from "./catalog";
import { findFood, normalizeName } from "./foodMatching";
import { buildNewIngredient, resolveEntry } from "./newIngredient";
import { addQuantities, compareQuantities, convertQuantity, parseQuantity } from "./quantity";
import { capQuantity } from "./quantityStep";

export function buildShoppingChange({ id }, fields) {
  return { collection: "shoppingItems", id, fields };
}

export function buildShoppingRemovals(items) {
  return items.map((item) => buildShoppingChange(item, { deleted: true }));
}

/**
 * Returns the changes that put `entries` on the list, merging each into an unchecked duplicate if
 * there is one. An entry is `{ name, foodId?, category?, quantity?, unit?, note?, previousEntry? }`.
 */
export function buildShoppingAdditions(entries, shoppingItems) {
  const drafts = shoppingItems
    .filter(({ checked }) => !checked)
    .map((item) => ({ item, fields: {} }));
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
    .map(({ item, fields }) => buildShoppingChange(item, fields));
}

/** The entry for "Buy again". A partly used quantity is raised to the food's usual pack size. */
export function buildRepeatEntry({ name, foodId, category, quantity, unit }) {
  const food = getFood(foodId);
  const packSize = food && convertQuantity(food.quantity, food.unit, unit);
  const isBelowPackSize = packSize && compareQuantities(quantity, packSize) < 0;
  return { name, foodId, category, unit, quantity: isBelowPackSize ? packSize : quantity };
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
    .map(({ id, name, foodId, quantity, unit }) => ({
      collection: "ingredients",
      id,
      fields: buildNewIngredient({
        name,
        foodId,
        quantity,
        unit,
        today,
        previousEntry: findEntryByName(name),
      }),
    }));
  return [...creations, ...buildShoppingRemovals(items)];
}

function buildNewItem({ note = null, ...entry }) {
  const { name, foodId, category, quantity, unit } = resolveEntry(entry);
  // A phone's keyboard capitalizes only the first name of "Milk, 6 eggs".
  const capitalizedName = name.charAt(0).toUpperCase() + name.slice(1);
  return { name: capitalizedName, foodId, category, quantity, unit, note, checked: false };
}

/** Amounts that cannot be added, such as 2 pcs and 500 g, stay separate items. */
function isDuplicate(entry, item) {
  const canAddAmounts =
    !entry.quantity || convertQuantity(entry.quantity, entry.unit, item.unit) !== null;
  return canAddAmounts && getNameKey(entry.name) === getNameKey(item.name);
}

/** Synonyms share a key. `foodId` would be too coarse: red and green apples share one. */
function getNameKey(name) {
  return normalizeName(findFood(name)?.name ?? name);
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
