import { buildIngredient } from "@tests/builders/ingredient";
import { buildScan, buildScanItem } from "@tests/builders/scan";
import { TODAY } from "@tests/builders/time";

import { EMPTY_ENTRY_VALUES } from "./entryValues";
import { buildDraftChanges, createScanDraft, reduceScanDraft } from "./scanReview";

const CONTEXT = {
  today: TODAY,
  stock: [],
  findEntryByName: () => undefined,
  findKnownProduct: () => null,
};
const SPINACH = { name: "Spinach", foodId: "spinach", category: "produce" };

function buildDraft(items, context) {
  return createScanDraft(buildScan({ items: items.map(buildScanItem) }), {
    ...CONTEXT,
    ...context,
  });
}

function listSavedFields(draft) {
  return buildDraftChanges(draft, CONTEXT).map((change) => change.fields);
}

function editFirstRow(draft, changes) {
  const [{ id, values }] = draft.rows;
  const action = { type: "editRow", rowId: id, values: { ...values, ...changes }, isChecked: true };
  return reduceScanDraft(draft, action);
}

test.each([
  [0.59, { mark: "unsure", isChecked: false }],
  [0.6, { mark: "sure", isChecked: true }],
])("confidence %p starts as %j", (confidence, expectedRow) => {
  expect(buildDraft([{ confidence }]).rows).toMatchObject([expectedRow]);
});

test.each([
  [[0.9, 0.4], false],
  [[0.9, 0.4, 0.4], true],
])("with confidences %j, isMostlyUnsure is %p", (confidences, expected) => {
  const draft = buildDraft(confidences.map((confidence) => ({ confidence })));

  expect(draft.isMostlyUnsure).toBe(expected);
});

test.each([
  ["food", { name: "Blue top", foodId: "milk" }],
  ["name", { name: "MILK" }],
  ["barcode", { name: "Blue top", barcode: "00036000291452" }],
])("a row with the same %s as stocked food is marked and unchecked", (_, stockedFields) => {
  const stock = [buildIngredient(stockedFields)];

  const draft = buildDraft([{ barcode: "00036000291452" }], { stock });

  expect(draft.rows).toMatchObject([{ mark: "inStock", isChecked: false }]);
});

test("a barcode that the phone knows names its row", () => {
  const findKnownProduct = () => ({ name: "Oat milk", brand: "Oatly", size: "750 ml" });
  const item = { name: "", foodId: null, barcode: "00036000291452", confidence: 0.3 };

  expect(listSavedFields(buildDraft([item], { findKnownProduct }))).toMatchObject([
    { name: "Oat milk", brand: "Oatly", quantity: "750", unit: "ml", source: "scan" },
  ]);
});

test("an unchecked row is not saved", () => {
  const draft = buildDraft([{}, SPINACH]);

  const toggled = reduceScanDraft(draft, { type: "toggleRow", rowId: draft.rows[0].id });

  expect(listSavedFields(toggled)).toMatchObject([{ name: "Spinach" }]);
});

test("the purchase date moves estimates and keeps printed dates", () => {
  const draft = buildDraft([SPINACH, { printedDate: "2027-03-20" }]);

  const backdated = reduceScanDraft(draft, { type: "setPurchaseDate", purchasedOn: "2027-03-06" });

  expect(listSavedFields(backdated)).toMatchObject([
    { purchasedOn: "2027-03-06", dateValue: "2027-03-11", dateEstimated: true },
    { purchasedOn: "2027-03-06", dateValue: "2027-03-20", dateEstimated: false },
  ]);
});

test("a receipt's date is the purchase date", () => {
  const draft = createScanDraft(buildScan({ purchasedOn: "2027-03-07" }), CONTEXT);

  expect(draft.purchasedOn).toBe("2027-03-07");
});

test("correcting a name also corrects the food, the category and the estimate", () => {
  const draft = editFirstRow(buildDraft([{}]), { name: "Spinach" });

  expect(listSavedFields(draft)).toMatchObject([{ ...SPINACH, dateValue: "2027-03-14" }]);
});

test("a purchase date typed into a row's name replaces that of the scan", () => {
  const draft = editFirstRow(buildDraft([{}]), { name: "Milk bought yesterday" });

  expect(listSavedFields(draft)).toMatchObject([{ purchasedOn: "2027-03-08" }]);
});

test("a corrected quantity may have a decimal comma", () => {
  const draft = editFirstRow(buildDraft([{}]), { quantity: "1,5" });

  expect(listSavedFields(draft)).toMatchObject([{ quantity: "1.5" }]);
});

test("a missed food needs only its name", () => {
  const values = { ...EMPTY_ENTRY_VALUES, nameFormat: "list", name: "spinach, 4 eggs" };

  const draft = reduceScanDraft(buildDraft([]), { type: "addRows", values });

  expect(listSavedFields(draft)).toMatchObject([SPINACH, { name: "Eggs", quantity: "4" }]);
});

test.each([
  ["chicken in the freezer", { storage: "freezer" }],
  ["chicken bought yesterday", { purchasedOn: "2027-03-08" }],
  ["pesto opened yesterday", { openedOn: "2027-03-08" }],
])("the missed food '%s' is saved with %j", (name, expectedFields) => {
  const values = { ...EMPTY_ENTRY_VALUES, nameFormat: "list", name };

  const draft = reduceScanDraft(buildDraft([]), { type: "addRows", values, today: TODAY });

  expect(listSavedFields(draft)).toMatchObject([expectedFields]);
});

test("two packs of one food are two ingredients", () => {
  const draft = buildDraft([{ printedDate: "2027-03-10" }, { printedDate: "2027-03-15" }]);

  const [first, second] = buildDraftChanges(draft, CONTEXT);

  expect(first.id).not.toBe(second.id);
});
