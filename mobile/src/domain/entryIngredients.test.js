import { TODAY } from "@tests/builders/time";
import { assert, constantFrom, property, string } from "fast-check";

import { buildEntryIngredients } from "./entryIngredients";
import { describeEntryErrors } from "./entryText";
import { EMPTY_ENTRY_VALUES, getBarcodeValues, validateEntry } from "./entryValues";
import { getTrimmedLength } from "./text";

const BARCODE = "05000157024671";
const PARTLY_USED_MILK = {
  name: "Milk",
  foodId: "milk",
  quantity: "0.300",
  unit: "l",
  initialQuantity: "2.000",
  initialUnit: "l",
};

function buildValues(overrides) {
  return { ...EMPTY_ENTRY_VALUES, nameFormat: "list", ...overrides };
}

function buildRows(overrides, previousEntry) {
  const context = { today: TODAY, findEntryByName: () => previousEntry };
  return buildEntryIngredients(buildValues(overrides), context);
}

test("a name alone fills category, storage, date kind and an estimate", () => {
  expect(buildRows({ name: " spinach " })).toMatchObject([
    {
      name: "Spinach",
      category: "produce",
      storage: "fridge",
      dateKind: "best_before",
      dateValue: "2027-03-14",
      dateEstimated: true,
    },
  ]);
});

test("a list gives one row per food, each with its own amount", () => {
  expect(buildRows({ name: "milk, 6 eggs, 500 g mince" })).toMatchObject([
    { name: "Milk", category: "dairy", storage: "fridge", dateEstimated: true },
    { name: "Eggs", category: "eggs", quantity: "6", unit: "pcs", dateEstimated: true },
    { name: "Mince", category: "meat", quantity: "500", unit: "g", dateEstimated: true },
  ]);
});

test.each([
  ["chicken in freezer", { name: "Chicken", storage: "freezer" }],
  ["Chicken (Freezer) 500g", { name: "Chicken", storage: "freezer", quantity: "500" }],
  ["bread, freezer", { name: "Bread", storage: "freezer" }],
  ["6 eggs, in the cupboard", { name: "Eggs", storage: "pantry" }],
  ["ham in my freezer use by tomorrow", { name: "Ham", storage: "freezer", dateEstimated: false }],
])("'%s' sets the storage", (name, expected) => {
  expect(buildRows({ name })).toMatchObject([expected]);
});

test.each(["Fridge cake", "Soup in freezer bags"])("'%s' is only a name", (name) => {
  expect(buildRows({ name: `milk, ${name}` })).toMatchObject([{ name: "Milk" }, { name }]);
});

test("the name never overrides a field that the user set", () => {
  const choices = { category: "cooked", quantity: "2", unit: "pack", storage: "freezer" };

  expect(buildRows({ name: "500 g mince", ...choices })).toMatchObject([choices]);
});

test("the household's last entry outranks the catalog", () => {
  const previousEntry = { storage: "freezer", dateKind: "none", quantity: "2", unit: "pack" };

  expect(buildRows({ name: "Bread" }, previousEntry)).toMatchObject([previousEntry]);
});

test("a typed date is not extended for food added to the freezer", () => {
  const rows = buildRows({ name: "Peas", storage: "freezer", dateValue: "2027-06-17" });

  expect(rows).toMatchObject([{ dateValue: "2027-06-17", dateEstimated: false }]);
});

test("a date typed after the name is the printed date", () => {
  expect(buildRows({ name: "mince 750g best before Friday" })).toMatchObject([
    {
      name: "Mince",
      quantity: "750",
      dateKind: "best_before",
      dateValue: "2027-03-12",
      dateEstimated: false,
    },
  ]);
});

test("the Estimate chip outranks a date typed after the name", () => {
  const rows = buildRows({ name: "milk tomorrow", estimatePolicy: "always" });

  expect(rows).toMatchObject([{ dateEstimated: true }]);
});

test("rice cooked yesterday keeps as long as cooked rice, from yesterday", () => {
  expect(buildRows({ name: "rice cooked yesterday" })).toMatchObject([{ dateValue: "2027-03-12" }]);
});

test.each([
  ["14 oz (397 g)", "397"],
  ["4 x 125 g ℮", "500"],
  ["10 oz.", "284"],
])("the pack size '%s' is %s g", (size, quantity) => {
  const values = getBarcodeValues(EMPTY_ENTRY_VALUES, BARCODE, { name: "Beans", size });

  expect(buildRows(values)).toMatchObject([{ quantity, unit: "g" }]);
});

test("an error in a list names its entry", () => {
  const { name } = describeEntryErrors(buildValues({ name: "milk, 2-3 onions" }), TODAY);

  expect(name).toMatch(/^“2-3 onions”: I can’t tell the amount/);
});

test("an emptied quantity falls back to the amount in the name", () => {
  expect(buildRows({ name: "4 eggs", quantity: " " })).toMatchObject([{ quantity: "4" }]);
});

test("a product's name is not read as a list, and its size is the amount", () => {
  const product = { name: "Beans, baked 57", brand: "Heinz", size: "415 g" };

  const rows = buildRows(getBarcodeValues(EMPTY_ENTRY_VALUES, BARCODE, product));

  expect(rows).toMatchObject([
    { name: product.name, brand: "Heinz", quantity: "415", unit: "g", source: "barcode" },
  ]);
});

test("a known barcode gives the amount that was added, not the remainder", () => {
  const values = getBarcodeValues(EMPTY_ENTRY_VALUES, BARCODE, PARTLY_USED_MILK);

  expect(buildRows(values)).toMatchObject([{ quantity: "2", unit: "l" }]);
});

test("a known name gives the amount that was added, not the remainder", () => {
  const rows = buildRows({ name: "Milk" }, PARTLY_USED_MILK);

  expect(rows).toMatchObject([{ quantity: "2", unit: "l" }]);
});

test("an unknown barcode clears the product of the previous barcode", () => {
  const values = buildValues({ name: "Beans", brand: "Heinz", detected: { name: "Beans" } });

  expect(getBarcodeValues(values, BARCODE, null)).toMatchObject({ name: "", brand: "" });
});

test.each([
  [{ name: " , " }, { name: "name_required" }],
  [{ name: `milk, ${"a".repeat(61)}` }, { name: "name_too_long" }],
  [{ name: "🥕".repeat(60) }, {}],
  [{ name: "milk, ".repeat(200) }, { name: "list_too_long" }],
  [{ name: "1,000 g flour" }, { name: "quantity_ambiguous" }],
  [{ name: "milk use by 12/3" }, { name: "date_ambiguous" }],
  [{ quantity: "1,2,3" }, { quantity: "quantity_invalid" }],
  [{ purchasedOn: "2027-03-10" }, { purchasedOn: "purchase_in_future" }],
  [{ brand: "a".repeat(61) }, { brand: "brand_too_long" }],
  [{ note: "a".repeat(501) }, { note: "note_too_long" }],
])("validation case %# names the invalid field and the cause", (overrides, expectedErrors) => {
  expect(validateEntry(buildValues(overrides), TODAY)).toEqual(expectedErrors);
});

test("any name is either refused or gives rows within the server's limits", () => {
  const units = constantFrom("milk", "ß", "a".repeat(30), "🥕", "6", "0", "g", "x", " ", ",", "/");

  assert(
    property(string({ unit: units }), (name) => {
      const isRefused = "name" in validateEntry(buildValues({ name }), TODAY);
      const isWithinLimits = buildRows({ name }).every(
        (row) => row.name !== "" && getTrimmedLength(row.name) <= 60 && Number(row.quantity) > 0,
      );
      expect(isRefused || isWithinLimits).toBe(true);
    }),
  );
});
