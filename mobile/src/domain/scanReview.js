// A draft is `{ scanId, photoKey, purchasedOn, isMostlyUnsure?, rows }`. A row is `{ id, mark,
// isChecked, cropKey, values }`, where `values` are those of the entry form. It is stored as JSON.
import pickBy from "lodash/pickBy";
import { v5 as deriveUuid } from "uuid";

import { buildEntryIngredients } from "./entryIngredients";
import { EMPTY_ENTRY_VALUES, getBarcodeValues, parseEntryName } from "./entryValues";
import { normalizeName } from "./foodNames";
import { buildIngredientCreation } from "./ingredientChanges";
import { quoteName } from "./quickEntry";
import { parseDateText } from "./typedDate";

const MIN_CHECKED_CONFIDENCE = 0.6;

/**
 * @param {import("@/api/schema").Scan} scan
 * @param {object} context
 * @param {string} context.today
 * @param {object[]} context.stock The household's active ingredients.
 * @param {(barcode: string) => object | null} context.findKnownProduct
 */
export function createScanDraft(scan, { today, stock, findKnownProduct }) {
  const isSure = (item) =>
    item.confidence >= MIN_CHECKED_CONFIDENCE || (item.barcode && findKnownProduct(item.barcode));
  const emptyDraft = {
    scanId: scan.id,
    photoKey: scan.photoKey,
    purchasedOn: scan.purchasedOn ?? today,
    isMostlyUnsure: scan.items.filter(isSure).length < scan.items.length / 2,
    rows: [],
  };
  const stockKeys = new Set(stock.flatMap(listIdentityKeys));
  const rows = scan.items.map((item) => {
    const product = item.barcode && findKnownProduct(item.barcode);
    const values = buildItemValues(item, product);
    const confidenceMark = isSure(item) ? "sure" : "unsure";
    const itemKeys = listIdentityKeys({ ...item, name: values.name });
    const mark = itemKeys.some((key) => stockKeys.has(key)) ? "inStock" : confidenceMark;
    return { mark, isChecked: mark === "sure", cropKey: item.cropKey, values };
  });
  return appendRows(emptyDraft, rows);
}

export function reduceScanDraft(draft, action) {
  switch (action.type) {
    case "toggleRow":
      return updateRow(draft, action.rowId, (row) => ({ isChecked: !row.isChecked }));
    case "editRow":
      return updateRow(draft, action.rowId, () => ({
        isChecked: action.isChecked,
        values: action.values,
      }));
    case "addRows":
      return appendRows(
        draft,
        parseEntryName(action.values).map((entry) => buildAddedRow(entry, action.today)),
      );
    case "setPurchaseDate":
      return { ...draft, purchasedOn: action.purchasedOn };
    default:
      throw new Error(`Unknown scan review action type "${action.type}".`);
  }
}

/** Returns the ingredient that saving `row` creates. See `buildEntryIngredients` for `context`. */
export function buildRowIngredient(draft, row, context) {
  const { scanId, purchasedOn } = draft;
  const [ingredient] = buildEntryIngredients(row.values, { ...context, purchasedOn });
  return { ...ingredient, source: "scan", scanId, cropKey: row.cropKey };
}

/** A row's ID becomes its ingredient's ID, so saving a draft twice cannot duplicate food. */
export function buildDraftChanges(draft, context) {
  return draft.rows
    .filter((row) => row.isChecked)
    .map((row) => buildIngredientCreation(buildRowIngredient(draft, row, context), row.id));
}

function buildItemValues(item, product) {
  const { name, foodId, category, storage, quantity, unit, barcode, brand, dateKind } = item;
  const values = {
    ...EMPTY_ENTRY_VALUES,
    name,
    detected: { name, foodId, category, storage, quantity, unit },
    barcode,
    brand,
    dateKind,
    dateValue: item.printedDate,
  };
  return product ? { ...values, ...getBarcodeValues(values, barcode, product) } : values;
}

/** Two rows are the same food if they share any key. */
function listIdentityKeys({ barcode, foodId, name }) {
  return Object.entries({ barcode, foodId, name: normalizeName(name) })
    .filter(([, value]) => value)
    .map(([field, value]) => `${field}:${value}`);
}

function buildAddedRow({ name, dateText, ...typedFields }, today) {
  const dateFields = dateText && pickBy(parseDateText(dateText, today));
  const values = { ...EMPTY_ENTRY_VALUES, name: quoteName(name), ...typedFields, ...dateFields };
  return { mark: "added", isChecked: true, cropKey: null, values };
}

/** Rows are never removed, so the scan ID and a row's index identify it. */
function appendRows(draft, newRows) {
  const rows = newRows.map((row, index) => ({
    ...row,
    id: deriveUuid(String(draft.rows.length + index), draft.scanId),
  }));
  return { ...draft, rows: [...draft.rows, ...rows] };
}

function updateRow(draft, rowId, getChanges) {
  const rows = draft.rows.map((row) => (row.id === rowId ? { ...row, ...getChanges(row) } : row));
  return { ...draft, rows };
}
