import { buildIngredient } from "@tests/builders/ingredient";
import { buildRecipe, buildRecipeLine, buildRiceLine } from "@tests/builders/recipe";
import { array, assert, integer, property } from "fast-check";

import {
  calculateRemainders,
  formatLineAmount,
  hasEnoughStock,
  scaleRecipe,
} from "./recipeAmounts";

function buildPacks(...amounts) {
  return amounts.map((amount) => {
    const [quantity, unit] = amount.split(" ");
    return buildIngredient({ quantity, unit });
  });
}

function scaleLine(line, scale) {
  return scaleRecipe(buildRecipe({ lines: [line], servings: 1 }), scale).lines[0];
}

function listRemainders(line, packs, scale = 1) {
  const remainders = calculateRemainders([{ ...scaleLine(line, scale), packs }]);
  return packs.map(({ id }) => remainders[id]);
}

test.each([
  ["150", "g", "rice", 1.5, "225 g"],
  ["500", "g", "rice", 1 / 3, "165 g"],
  ["3", "pcs", "egg", 0.5, "2 pcs"],
  ["1", "pcs", "egg", 0.25, "1 pc"],
  ["3", "pcs", "sausage", 1.5, "5 pcs"],
  ["3", "pcs", "onion", 0.5, "1½ pcs"],
  ["1", "pcs", "onion", 0.5, "½ pc"],
  ["0.5", "pcs", "baguette", 1.5, "¾ pc"],
  ["3", "cloves", "garlic", 0.5, "2 cloves"],
  ["0.25", "tsp", "salt", 1 / 8, "¼ tsp"],
])("%s %s of %s scaled by %d reads %s", (quantity, unit, foodId, scale, expected) => {
  const line = buildRecipeLine({ quantity, unit, foodId });

  expect(formatLineAmount(scaleLine(line, scale))).toBe(expected);
});

test.each([
  ["1 kg", "0.85"],
  ["500 g", "350"],
  ["2 pack", "1.75"],
  ["100 g", "0"],
])("150 g of rice taken from %s leaves %s", (amount, expected) => {
  expect(listRemainders(buildRiceLine(), buildPacks(amount))).toEqual([expected]);
});

test("the first pack is emptied before the next is opened, across units", () => {
  const packs = buildPacks("50 g", "1 kg", "500 g");

  expect(listRemainders(buildRiceLine(), packs)).toEqual(["0", "0.9", "500"]);
});

test("more servings take more", () => {
  expect(listRemainders(buildRecipeLine(), buildPacks("10 pcs"), 2)).toEqual(["4"]);
});

test("half of a three-egg recipe takes two whole eggs", () => {
  expect(listRemainders(buildRecipeLine(), buildPacks("6 pcs"), 0.5)).toEqual(["4"]);
});

test.each([
  ["carrot", "2.25"],
  ["chicken-breast", "2"],
])("a weight equal to 1.8 pieces of %s leaves %s of 4", (foodId, expected) => {
  const line = buildRiceLine({ foodId, stockQuantities: { pcs: 1.8 } });

  expect(listRemainders(line, buildPacks("4 pcs"))).toEqual([expected]);
});

test("two lines of one food both take from its pack", () => {
  const line = buildRecipeLine({ packs: buildPacks("10 pcs") });

  expect(Object.values(calculateRemainders([line, line]))).toEqual(["4"]);
});

test("packs add up to enough until the servings grow", () => {
  const line = buildRiceLine({ packs: buildPacks("100 g", "0.05 kg") });

  expect([line, scaleLine(line, 2)].map(hasEnoughStock)).toEqual([true, false]);
});

test("the total taken is the recipe's amount, or all that there is", () => {
  const sum = (values) => values.reduce((total, value) => total + Number(value), 0);
  const packGrams = array(integer({ min: 1, max: 400 }), { minLength: 1 });

  assert(
    property(packGrams, integer({ min: 1, max: 6 }), (grams, scale) => {
      const packs = buildPacks(...grams.map((value) => `${value} g`));
      const takenGrams = sum(grams) - sum(listRemainders(buildRiceLine(), packs, scale));
      expect(takenGrams).toBe(Math.min(150 * scale, sum(grams)));
    }),
  );
});
