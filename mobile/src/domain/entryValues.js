// The values of an entry form hold only what the user chose. A null field follows the name, or the
// stored ingredient when editing, so filling in the rest can never overwrite a choice.
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";

import { getInitialAmount } from "./newIngredient";
import { parseQuantity } from "./quantity";
import { parseQuickEntry, parseQuickEntryList } from "./quickEntry";
import { getTrimmedLength } from "./text";
import { parseAmount } from "./typedAmount";
import { parseDateText } from "./typedDate";

export const TEXT_LIMITS = { name: 60, brand: 60, note: 500 };
export const MAX_LIST_TEXT_LENGTH = 1000;
// What a pack prints after its size: "14 oz (397 g)", "500 g ℮".
const SIZE_REMARK_PATTERN = / ?\(.*| ?℮$| e$/;

export const EMPTY_ENTRY_VALUES = {
  name: null,
  /** How `name` is read: "list" ("milk, 6 eggs"), "single" ("6 eggs") or "literal". */
  nameFormat: "single",
  /** What a barcode or a scan found: `{ name, quantity?, unit?, foodId?, category?, storage? }`. */
  detected: null,
  category: null,
  /** Text as typed. */
  quantity: null,
  unit: null,
  storage: null,
  purchasedOn: null,
  openedOn: null,
  dateKind: null,
  dateValue: null,
  /** When an estimate replaces a stored printed date: "never", "ifOffered" or "always". */
  estimatePolicy: "never",
  barcode: null,
  brand: null,
  note: null,
};

/** @returns {import("./quickEntry").QuickEntry[]} One or more. */
export function parseEntryName({ name, nameFormat, detected, barcode }) {
  const text = name ?? "";
  const isList = nameFormat === "list" && !barcode;
  if (text.length > MAX_LIST_TEXT_LENGTH) {
    return [{ name: "", errorCode: isList ? "list_too_long" : "name_too_long" }];
  }
  // A product's name, such as "Salt, pepper crisps 6", is neither a list nor an amount.
  if (nameFormat === "literal" || text === detected?.name) {
    return [{ name: text.trim().replace(/\s+/g, " ") }];
  }
  const entries = isList ? parseQuickEntryList(text) : [parseQuickEntry(text)];
  return entries.length > 0 ? entries : [{ name: "" }];
}

export function isListKeptAsOne(values) {
  return (
    values.nameFormat === "single" && parseEntryName({ ...values, nameFormat: "list" }).length > 1
  );
}

/** Returns the ingredient fields that the user set, other than the name and the date. */
export function getChosenFields(values) {
  const { category, unit, storage, purchasedOn, openedOn, barcode, brand, note } = values;
  const { quantity } = parseQuantity(values.quantity ?? "");
  return {
    ...pickBy({ category, quantity, unit, storage, purchasedOn, openedOn, barcode }),
    ...(brand !== null && { brand: brand.trim() || null }),
    ...(note !== null && { note: note.trim() || null }),
  };
}

/**
 * Without `today`, dates are not checked.
 * @returns {Record<string, string>} A key of `fieldErrors` for each invalid field.
 */
export function validateEntry(values, today) {
  const errorCodes = {
    name: values.name !== null && findInvalidEntry(values, today)?.errorCode,
    // An empty quantity is valid: it falls back to the food's usual amount.
    quantity: values.quantity?.trim() && parseQuantity(values.quantity).errorCode,
    purchasedOn: values.purchasedOn !== null && values.purchasedOn > today && "purchase_in_future",
    brand: isTooLong(values.brand, TEXT_LIMITS.brand) && "brand_too_long",
    note: isTooLong(values.note, TEXT_LIMITS.note) && "note_too_long",
  };
  return pickBy(errorCodes);
}

/** @returns {{ name: string, errorCode: string } | undefined} The first invalid food in the name. */
export function findInvalidEntry(values, today) {
  return parseEntryName(values)
    .map((entry) => ({ name: entry.name, errorCode: getEntryErrorCode(entry, today) }))
    .find(({ errorCode }) => errorCode);
}

/** Returns the changes to `values` for a looked-up barcode. `product` is null if it is unknown. */
export function getBarcodeValues(values, barcode, product) {
  if (product) {
    const { name, brand } = product;
    const detected = { name, ...getPackAmount(product) };
    return { barcode, name, brand: brand ?? "", detected };
  }
  // The previous barcode's product must not be remembered under this one.
  const showsOtherProduct = values.detected !== null && values.name === values.detected.name;
  return showsOtherProduct ? { barcode, name: "", brand: "", detected: null } : { barcode };
}

/** An earlier entry has `quantity` and `unit`; a product table has a `size` such as "415 g". */
function getPackAmount(product) {
  const amount = product.size
    ? parseAmount(product.size.replace(SIZE_REMARK_PATTERN, ""))
    : (getInitialAmount(product) ?? product);
  return pick(amount, ["quantity", "unit"]);
}

function getEntryErrorCode({ name, dateText, errorCode }, today) {
  return (
    errorCode ||
    (name === "" && "name_required") ||
    (isTooLong(name, TEXT_LIMITS.name) && "name_too_long") ||
    (dateText && today && parseDateText(dateText, today).errorCode)
  );
}

function isTooLong(text, limit) {
  return text !== null && getTrimmedLength(text) > limit;
}
