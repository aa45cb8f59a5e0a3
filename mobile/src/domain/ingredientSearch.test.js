import { TODAY } from "@tests/builders/time";
import { assert, constantFrom, nat, property } from "fast-check";

import { listFoods } from "./catalog";
import { searchIngredients } from "./ingredientSearch";
import { buildNewIngredient } from "./newIngredient";

const INGREDIENTS = [
  { name: "Crème fraîche" },
  { name: "Strawberries" },
  { name: "Tomato" },
  { name: "Semi-skimmed milk", brand: "Meadow Farm" },
  { name: "Cheddar" },
  { name: "Courgettes" },
  { name: "김치" },
  { name: "Mix (50%)" },
].map((entry) => buildNewIngredient({ ...entry, today: TODAY }));

test.each([
  ["accents", "creme", "Crème fraîche"],
  ["accents in the query", "tomáto", "Tomato"],
  ["case and spaces", "  TOMATO ", "Tomato"],
  ["a plural query", "tomatoes", "Tomato"],
  ["a singular query", "strawberry", "Strawberries"],
  ["word order and hyphens", "milk semi skimmed", "Semi-skimmed milk"],
  ["the brand", "meadow", "Semi-skimmed milk"],
  ["a synonym", "zucchini", "Courgettes"],
  ["the kind of food", "cheese", "Cheddar"],
  ["another script", "김치", "김치"],
  ["only punctuation", "%)", "Mix (50%)"],
])("search handles %s", (_, query, expectedName) => {
  expect(searchIngredients(INGREDIENTS, query).map(({ name }) => name)).toEqual([expectedName]);
});

test("a blank query finds everything", () => {
  expect(searchIngredients(INGREDIENTS, " ")).toEqual(INGREDIENTS);
});

test("every word of the query must match", () => {
  expect(searchIngredients(INGREDIENTS, "strawberry farm")).toEqual([]);
});

test("a food stays in the results at every keystroke of its name", () => {
  assert(
    property(constantFrom(...listFoods()), nat(30), ({ name }, length) => {
      expect(searchIngredients([{ name }], name.slice(0, length))).toHaveLength(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});
