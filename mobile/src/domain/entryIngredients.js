import { getChosenFields, parseEntryName } from "./entryValues";
import { buildNewIngredient } from "./newIngredient";
import { capitalizeText } from "./text";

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
      // A keyboard capitalizes only the start of "Milk, 6 eggs".
      name: capitalizeText(entry.name),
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
