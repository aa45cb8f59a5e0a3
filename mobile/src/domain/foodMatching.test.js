import cases from "@tests/cases/food-names.json";
import * as fc from "fast-check";

import { listFoods } from "./catalog";
import { findFood } from "./foodIndex";
import { matchFood, suggestFoods } from "./foodMatching";
import { normalizeName, foldText } from "./foodNames";

function matchFoodId(text) {
  return matchFood(text).food?.id ?? null;
}

function suggestFoodIds(prefix, limit = 5) {
  return suggestFoods(prefix, limit).map((food) => food.id);
}

test.each(cases)("the key of '$text' is '$expected'", ({ text, expected }) => {
  expect(normalizeName(text)).toBe(expected);
});

test("foldText drops case and accents but keeps plurals", () => {
  expect(foldText("Crèmes Brûlées")).toBe("cremes brulees");
});

test("every name and synonym matches its own food", () => {
  const mismatches = listFoods().flatMap((food) =>
    [food.name, ...food.synonyms].filter((name) => matchFoodId(name.toUpperCase()) !== food.id),
  );

  expect(mismatches).toEqual([]);
});

test("findFood accepts no extra words", () => {
  expect(findFood("organic zucchini")).toBeNull();
});

test.each([
  ["mlik", "milk"],
  ["brocoli", "broccoli"],
  ["chiken brest", "chicken-breast"],
  ["organic strawbery yoghrt", "flavoured-yoghurt"],
])("the typo in '%s' is tolerated", (text, expected) => {
  expect(matchFoodId(text)).toBe(expected);
});

test.each([
  ["eggplant", "aubergine"],
  ["egg plant", "aubergine"],
  ["strawberry yoghurt", "flavoured-yoghurt"],
  ["yoghurt, strawberry", "flavoured-yoghurt"],
  ["crunchy peanut butter", "peanut-butter"],
  ["oat barista milk", "oat-milk"],
  ["beef, ground", "beef-mince"],
  ["cheddar cheese", "cheddar"],
  ["cheese and onion crisps", "crisps"],
  ["sardines in olive oil", "sardine"],
  ["four cheese pizza", "pizza"],
  ["lemon squash", "cordial"],
  ["cat food, salmon", "pet-food"],
])("the compound '%s' is %s", (text, expected) => {
  expect(matchFoodId(text)).toBe(expected);
});

test.each([
  ["oat milk", "oat-milk", "drink", "fridge"],
  ["frozen peas", "frozen-pea", "frozen", "freezer"],
  ["garden peas (frozen)", "frozen-pea", "frozen", "freezer"],
  ["frozen salmon", "salmon", "frozen", "freezer"],
  ["tin of plum tomatoes", "tinned-tomato", "dry", "pantry"],
  ["canned lychees", "tinned-food", "dry", "pantry"],
  ["can of cola", "cola", "drink", "pantry"],
  ["dried red kidney beans", "dried-beans", "dry", "pantry"],
  ["can of green lentils", "tinned-lentil", "dry", "pantry"],
  ["gluten-free penne", "gluten-free-pasta", "dry", "pantry"],
  ["peach Greek yogurt", "flavoured-yoghurt", "dairy", "fridge"],
  ["dried parsley", null, "dry", "pantry"],
  ["pickled cabbage", "pickled-vegetable", "condiment", "pantry"],
  ["leftover rice", "cooked-rice", "cooked", "fridge"],
  ["yesterday’s pasta", "cooked-pasta", "cooked", "fridge"],
  ["roast parsnips", "parsnip", "cooked", "fridge"],
  ["leftover ham", "ham", "cooked", "fridge"],
  ["grilled salmon", "salmon", "cooked", "fridge"],
  ["roasted peanuts", "peanut", "dry", "pantry"],
  ["chicken pasta", null, "cooked", "fridge"],
  ["chicken with dried apricots", "chicken", "meat", "fridge"],
  ["fresh tagliatelle", "tagliatelle", "other", "fridge"],
  ["dairy-free yoghurt", "plant-yoghurt", "other", "fridge"],
  ["dairy-free milk", "plant-milk", "drink", "fridge"],
  ["vegan bacon", "meat-substitute", "other", "fridge"],
])("the modifier in '%s' gives %s, %s, %s", (text, foodId, category, storage) => {
  const { food, ...match } = matchFood(text);

  expect({ foodId: food?.id ?? null, ...match }).toEqual({ foodId, category, storage });
});

test.each(["zorblax", "fork", "lamp", "constructor", "🥕", ""])("'%s' is unknown", (text) => {
  expect(matchFood(text)).toEqual({ food: null, category: "other", storage: "fridge" });
});

test("any text gets a storage", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(["fridge", "freezer", "pantry"]).toContain(matchFood(text).storage);
    }),
  );
});

test.each([
  ["mil", "milk"],
  ["spin", "spinach"],
  ["creme f", "creme-fraiche"],
  ["zucc", "courgette"],
  ["brocoli", "broccoli"],
])("the first suggestion for '%s' is %s", (prefix, expected) => {
  expect(suggestFoodIds(prefix)[0]).toBe(expected);
});

test("suggestions include matches on a later word", () => {
  expect(suggestFoodIds("thigh")).toContain("chicken-thigh");
});

test("suggestions fill the limit with distinct foods", () => {
  expect(new Set(suggestFoodIds("yog", 3)).size).toBe(3);
});

test("a blank prefix has no suggestions", () => {
  expect(suggestFoodIds(" ")).toEqual([]);
});
