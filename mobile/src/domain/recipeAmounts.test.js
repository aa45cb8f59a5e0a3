import { buildIngredient } from "@tests/builders/ingredient";
import { buildRecipeLine, buildRiceLine } from "@tests/builders/recipe";
import { array, assert, integer, property } from "fast-check";

import { calculateRemainders, formatLineAmount, hasEnoughStock } from "./recipeAmounts";

function buildPacks(...amounts) {
  return amounts.map((amount) => {
    const [quantity, unit] = amount.split(" ");
    return buildIngredient({ quantity, unit });
  });
}

function listRemainders(line, packs, scale = 1) {
  const remainders = calculateRemainders([{ ...line, packs }], scale);
  return packs.map(({ id }) => remainders[id]);
}

test.each([
  ["150", "g", 1.5, "225 g"],
  ["500", "g", 1 / 3, "165 g"],
  ["3", "pcs", 0.5, "1½ pcs"],
  ["1", "pcs", 0.5, "½ pc"],
  ["2", "cloves", 0.5, "1 clove"],
  ["0.25", "tsp", 1 / 8, "¼ tsp"],
])("%s %s scaled by %d reads %s", (quantity, unit, scale, expected) => {
  expect(formatLineAmount({ quantity, unit }, scale)).toBe(expected);
});

test.each([
  ["1 kg", "0.85"],
  ["500 g", "350"],
  ["2 pack", "1.85"],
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

test("two lines of one food both take from its pack", () => {
  const line = buildRecipeLine({ packs: buildPacks("10 pcs") });

  expect(Object.values(calculateRemainders([line, line], 1))).toEqual(["4"]);
});

test("packs add up to enough until the servings grow", () => {
  const line = buildRiceLine({ packs: buildPacks("100 g", "0.05 kg") });

  expect([hasEnoughStock(line, 1), hasEnoughStock(line, 2)]).toEqual([true, false]);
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
