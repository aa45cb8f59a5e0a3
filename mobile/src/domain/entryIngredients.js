import { getChosenFields, parseEntryName } from "./entryValues";
import { buildNewIngredient } from "./newIngredient";

/**
 * Returns the new ingredients that the form's `values` describe, one for each food in the name.
 * Each field comes from the first of these that has it: the user's choice, an amount typed in the
 * name, the amount on the pack, the household's last entry of that name, and the catalog.
 *
 * @param {object} values See EMPTY_ENTRY_VALUES.
 * @param {{ today: string, findEntryByName: Function }} context
 */
export function buildEntryIngredients(values, { today, findEntryByName }) {
  const { detected } = values;
  return parseEntryName(values).map((entry) => {
    const amount = entry.quantity ? entry : detected;
    const isRecognizedFood = entry.name === detected?.name && Boolean(detected.category);
    return buildNewIngredient({
      name: capitalizeName(entry.name),
      today,
      previousEntry: findEntryByName(entry.name) ?? (isRecognizedFood ? detected : undefined),
      quantity: amount?.quantity,
      unit: amount?.unit,
      dateKind: values.dateKind,
      dateValue: values.dateValue,
      source: values.barcode ? "barcode" : "manual",
      ...getChosenFields(values),
    });
  });
}

/** A keyboard capitalizes only the start of "Milk, 6 eggs". */
function capitalizeName(name) {
  const initial = name.charAt(0).toUpperCase();
  // "ß" becomes two letters, which could exceed the length limit.
  return initial.length === 1 ? initial + name.slice(1) : name;
}
