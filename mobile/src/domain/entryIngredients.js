import omit from "lodash/omit";

import { getChosenFields, parseEntryName } from "./entryValues";
import { buildNewIngredient } from "./newIngredient";
import { capitalizeText } from "./text";
import { parseDateText } from "./typedDate";

/**
 * Returns the new ingredients that the form's `values` describe, one for each food in the name.
 * Each field comes from the first of these that has it: the user's choice, what was typed with the
 * name, the amount on the pack, the household's last entry of that name, and the catalog.
 *
 * @param {object} values See EMPTY_ENTRY_VALUES.
 * @param {{ today: string, findEntryByName: Function, purchasedOn?: string }} context
 *   `purchasedOn` replaces `today` as the default purchase date.
 */
export function buildEntryIngredients(values, { today, findEntryByName, purchasedOn }) {
  const { detected } = values;
  const isEstimateChosen = values.estimatePolicy === "always";
  return parseEntryName(values).map((entry) => {
    const amount = entry.quantity ? entry : detected;
    const isRecognizedFood = entry.name === detected?.name && Boolean(detected.category);
    const typedDate = entry.dateText ? omit(parseDateText(entry.dateText, today), "errorCode") : {};
    return buildNewIngredient({
      // A keyboard capitalizes only the start of "Milk, 6 eggs".
      name: capitalizeText(entry.name),
      today,
      previousEntry: findEntryByName(entry.name) ?? (isRecognizedFood ? detected : undefined),
      quantity: amount?.quantity,
      unit: amount?.unit,
      storage: entry.storage,
      purchasedOn,
      ...typedDate,
      dateKind: values.dateKind ?? typedDate.dateKind,
      dateValue: values.dateValue ?? (isEstimateChosen ? null : typedDate.dateValue),
      source: values.barcode ? "barcode" : "manual",
      ...getChosenFields(values),
    });
  });
}
