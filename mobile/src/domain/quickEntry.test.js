import * as fc from "fast-check";

import { listFoods } from "./catalog";
import { formatUnit } from "./quantity";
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
  ["2 tins tomatoes", "tins of tomatoes", "2", "pcs"],
  ["500 mince", "mince", "500", "g"],
  ["500 milk", "milk", "500", "ml"],
  ["120 eggs", "eggs", "120", "pcs"],
  ["mince 750", "mince", "750", "g"],
  ["500 gms mince", "mince", "500", "g"],
  ["about 750g mince", "mince", "750", "g"],
  ["milk - 4 pints", "milk", "2273", "ml"],
  ["milk (x2)", "milk", "2", "pcs"],
  ["tomatoes 400g x2", "tomatoes", "800", "g"],
  ["2 (14 oz) cans of beans", "cans of beans", "794", "g"],
  ["2 500g packs of mince", "mince", "1000", "g"],
  ["12 pack eggs", "eggs", "12", "pcs"],
  ["2 packs of 6 eggs", "eggs", "12", "pcs"],
  ["eggs (box of 10)", "eggs", "10", "pcs"],
  ["6 sausages 400g", "sausages 400g", "6", "pcs"],
  ["cheddar 400g mature", "cheddar mature", "400", "g"],
  ["cola 6 cans", "cola cans", "6", "pcs"],
  ["milk two pints", "milk", "1137", "ml"],
  ["80/20 ground beef 2 lb", "80/20 ground beef", "907", "g"],
  ["1lb 4oz beef", "beef", "567", "g"],
  ["half gallon milk", "milk", "1893", "ml"],
  ["two and a half kilos of potatoes", "potatoes", "2.5", "kg"],
  ["quarter of a cabbage", "cabbage", "0.25", "pcs"],
  ["2 12 inch pizzas", "12 inch pizzas", "2", "pcs"],
  ["２\u00a0l\u00a0mi\u200blk", "milk", "2", "l"],
  ["a loaf", "loaf", "1", "pcs"],
  ["bag of potatoes 2.5kg", "potatoes", "2.5", "kg"],
  ["Kronenbourg 1664 440ml", "Kronenbourg 1664", "440", "ml"],
  ["spaghetti no 5 500g", "spaghetti no 5", "500", "g"],
  ["cola 6 330ml cans", "cola cans", "1980", "ml"],
  ["a little gem lettuce", "little gem lettuce", "1", "pcs"],
  ["lasagne (2 portions)", "lasagne portions", "2", "pcs"],
  ["2 “3 Musketeers”", "3 Musketeers", "2", "pcs"],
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
  "28 day aged steak",
  "parmesan 24 months",
  "half fat crème fraîche",
  "half price ham",
  "quarter pounder burgers",
  "penne n.73",
  "fillet beef",
  "A2 milk",
  "Capri Sun",
  "cake for Saturday",
  "eggs from Sam",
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
  ["500 g", "name_required"],
  ["2-3 onions", "amount_unclear"],
  ["2 3 onions", "amount_unclear"],
  ["twenty four eggs", "amount_unclear"],
  ["1 000 g flour", "amount_unclear"],
  ["1.000 g flour", "amount_unclear"],
  ["400 g (14 oz) tomatoes", "amount_unclear"],
  ["400g pack of 6 sausages", "amount_unclear"],
  ["sausages 6 pack 400g", "amount_unclear"],
  ["eggs 12/3", "amount_unclear"],
  ["dark chocolate 85 100g", "amount_unclear"],
  ["2lmilk", "amount_unclear"],
  ["2 apples 3 bananas", "amount_unclear"],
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
      const unitText = formatUnit(quantity, unit);
      expect(parseQuickEntry(`${quantity} ${unitText} ${name}`)).toEqual({ name, quantity, unit });
      expect(parseQuickEntry(`${name} ${quantity}${unitText}`)).toEqual({ name, quantity, unit });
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

test("a number before a dash is a count unless it numbers its line", () => {
  expect(parseQuickEntryList("1 - milk\n10 - eggs")).toEqual([
    { name: "milk" },
    { name: "eggs", quantity: "10", unit: "pcs" },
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
  ["•\tmilk\r\n•\teggs\r\n", ["milk", "eggs"]],
  ["1. milk\n2) 6 eggs\n3 - bread", ["milk", "eggs", "bread"]],
  ["Dairy:\n- [ ] milk\n☑ eggs", ["milk", "eggs"]],
  ["- milk - 6 eggs - bread", ["milk", "eggs", "bread"]],
  ["milk,\u00a02\u00a0l", ["milk"]],
  ["milk, a loaf", ["milk", "loaf"]],
  ["bread, 2 loaves", ["bread"]],
  ["tomato and basil soup 600g", ["tomato and basil soup"]],
  ["milk, use by Friday, eggs", ["milk", "eggs"]],
  ["2 onions, chopped, milk", ["onions, chopped", "milk"]],
  ["tomatoes (red, ripe), milk", ["tomatoes (red, ripe)", "milk"]],
  ["milk and salt and vinegar crisps", ["milk", "salt and vinegar crisps"]],
  ["mac and cheese and milk", ["mac and cheese", "milk"]],
])("the list %j has the names %j", (text, expectedNames) => {
  expect(parseQuickEntryList(text).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  "apple and blackcurrant squash",
  "garlic and herb butter",
  "salt and vinegar crisps",
  "sour cream and chive dip",
  "ham and cheese sandwich",
  "mac and cheese",
  "fish and chips",
  "leftover chicken and rice",
  "sweet and sour chicken",
  "ripe and ready avocados",
  "coffee and walnut cake",
  "battered fish and chips",
  "pizza ham and pineapple",
  "cheddar with onion and chives",
  "yoghurt - strawberry",
  "crisps - cheese and onion",
  "chicken/beef stock",
])("'%s' is one food", (text) => {
  expect(parseQuickEntryList(text)).toEqual([{ name: text }]);
});

test.each([
  "milk and eggs",
  "organic milk and large eggs",
  "milk and pizza",
  "leftover curry and hummus",
  "milk and tomato soup",
  "bacon and orange juice",
  "apples and orange juice",
  "garlic and tomato puree",
  "lettuce and cherry tomatoes",
  "ham and 2 cheese sandwiches",
  "ham 200g and cheese sandwiches x2",
  "milk and eggs x6",
  "pizza ham and milk",
])("'%s' is two foods", (text) => {
  expect(parseQuickEntryList(text)).toHaveLength(2);
});
