import * as fc from "fast-check";

import { listFoods } from "./catalog";
import { parseQuickEntry, parseQuickEntryList } from "./quickEntry";

const CATALOG_NAMES = listFoods().flatMap((food) => [food.name, ...food.synonyms]);

test.each([
  ["6 eggs", "eggs", "6", "pcs"],
  ["2 large eggs", "large eggs", "2", "pcs"],
  ["500 g mince", "mince", "500", "g"],
  ["  500G   Mince ", "Mince", "500", "g"],
  ["1,5 kg potatoes", "potatoes", "1.5", "kg"],
  ["milk 2 l", "milk", "2", "l"],
  ["milk (2 litres)", "milk", "2", "l"],
  ["2x yoghurt", "yoghurt", "2", "pcs"],
  ["eggs x6", "eggs", "6", "pcs"],
  ["eggs 6", "eggs", "6", "pcs"],
  ["2 x 400g tomatoes", "tomatoes", "800", "g"],
  ["a dozen eggs", "eggs", "12", "pcs"],
  ["half a dozen eggs", "eggs", "6", "pcs"],
  ["two onions", "onions", "2", "pcs"],
  ["½ cucumber", "cucumber", "0.5", "pcs"],
  ["2 packs of bacon", "bacon", "2", "pack"],
  ["75cl wine", "wine", "750", "ml"],
  ["1 1/2 lb beef", "beef", "680", "g"],
  ["8 oz cheddar", "cheddar", "227", "g"],
  ["2 pints of milk", "milk", "1137", "ml"],
  ["1 kg 00 flour", "00 flour", "1", "kg"],
  ["7up 2 l", "7up", "2", "l"],
  ["2 7up", "7up", "2", "pcs"],
  ["6eggs", "eggs", "6", "pcs"],
  ["dozen eggs", "eggs", "12", "pcs"],
  ["a couple of lemons", "lemons", "2", "pcs"],
  ["pint of milk", "milk", "568", "ml"],
  ["2 bags of salad", "salad", "2", "pack"],
  ["a bottle of wine", "wine", "1", "pcs"],
  ["2 tins of tomatoes", "tins of tomatoes", "2", "pcs"],
  ["500 mince", "mince", "500", "g"],
  ["500 milk", "milk", "500", "ml"],
  ["120 eggs", "eggs", "120", "pcs"],
])("'%s' is %s, %s %s", (text, name, quantity, unit) => {
  expect(parseQuickEntry(text)).toEqual({ name, quantity, unit });
});

test.each([
  "milk",
  "7up",
  "7 up",
  "00 flour",
  "flour 00",
  "2% milk",
  "five spice",
  "omega 3",
  "Kronenbourg 1664",
  "500 g",
])("'%s' is only a name", (text) => {
  expect(parseQuickEntry(text)).toEqual({ name: text });
});

test("no catalog name is mistaken for an amount", () => {
  expect(CATALOG_NAMES.filter((name) => parseQuickEntry(name).name !== name)).toEqual([]);
});

test("no catalog name is mistaken for a list", () => {
  expect(CATALOG_NAMES.filter((name) => parseQuickEntryList(name).length > 1)).toEqual([]);
});

test.each([
  ["1,000 g flour", "quantity_ambiguous"],
  ["1,2,3 eggs", "quantity_invalid"],
  ["0 eggs", "quantity_not_positive"],
  ["9999 lb beef", "quantity_too_large"],
])("'%s' keeps its text and reports %s", (text, errorCode) => {
  expect(parseQuickEntry(text)).toEqual({ name: text, errorCode });
});

test("an amount means the same before and after the name", () => {
  const entries = fc.record({
    name: fc.constantFrom(...listFoods().map((food) => food.name)),
    quantity: fc.integer({ min: 1, max: 99_999 }).map((value) => String(value / 100)),
    unit: fc.constantFrom("pcs", "g", "kg", "ml", "l", "pack"),
  });
  fc.assert(
    fc.property(entries, ({ name, quantity, unit }) => {
      expect(parseQuickEntry(`${quantity} ${unit} ${name}`)).toEqual({ name, quantity, unit });
      expect(parseQuickEntry(`${name} ${quantity}${unit}`)).toEqual({ name, quantity, unit });
    }),
  );
});

test("a list splits at separators but not at a decimal comma", () => {
  expect(parseQuickEntryList("milk,6 eggs, 1,5 kg rice;\n bread,")).toEqual([
    { name: "milk" },
    { name: "eggs", quantity: "6", unit: "pcs" },
    { name: "rice", quantity: "1.5", unit: "kg" },
    { name: "bread" },
  ]);
});

test("an amount after a comma belongs to the name before it", () => {
  expect(parseQuickEntryList("milk, 2 l, eggs, 6")).toEqual([
    { name: "milk", quantity: "2", unit: "l" },
    { name: "eggs", quantity: "6", unit: "pcs" },
  ]);
});

test.each([
  ["milk and 6 eggs", ["milk", "eggs"]],
  ["milk, eggs & bread", ["milk", "eggs", "bread"]],
  ["Milk, eggs, and bread.", ["Milk", "eggs", "bread"]],
  ["- milk\n• 6 eggs", ["milk", "eggs"]],
  ["salt and vinegar crisps", ["salt and vinegar crisps"]],
  ["fish and chips", ["fish and chips"]],
])("the list %j has the names %j", (text, expectedNames) => {
  expect(parseQuickEntryList(text).map(({ name }) => name)).toEqual(expectedNames);
});
