import { buildIngredient } from "@tests/builders/ingredient";
import { buildRecipe, buildRecipeLine } from "@tests/builders/recipe";
import { TODAY } from "@tests/builders/time";

import {
  buildCookingChanges,
  buildLeftoversChange,
  buildShoppingEntry,
  listUsedUpLines,
} from "./recipeChanges";
import { getTrimmedLength } from "./text";

test("a pack that keeps its quantity is not changed", () => {
  const pack = buildIngredient({ quantity: "6.000" });

  expect(buildCookingChanges(buildRecipe(), [pack], { [pack.id]: "6" })).toEqual([]);
});

test("a pack that is used up records the recipe", () => {
  const pack = buildIngredient();

  const [{ fields }] = buildCookingChanges(buildRecipe(), [pack], { [pack.id]: "0" });

  expect(fields).toEqual({ status: "used", recipeTitle: "Egg fried rice" });
});

test("a food is not used up while another pack of it remains", () => {
  const packs = [buildIngredient(), buildIngredient()];

  expect(listUsedUpLines([{ packs }], { [packs[0].id]: "0", [packs[1].id]: "1" })).toEqual([]);
});

test("leftovers are cooked food in the fridge with an estimated use-by date", () => {
  expect(buildLeftoversChange(buildRecipe(), 2, TODAY).fields).toMatchObject({
    name: "Egg fried rice (leftovers)",
    category: "cooked",
    storage: "fridge",
    quantity: "2",
    dateKind: "use_by",
    dateValue: "2027-03-12",
    dateEstimated: true,
  });
});

test("the name of leftovers fits an ingredient for the longest title", () => {
  const { fields } = buildLeftoversChange(buildRecipe({ title: "🍳".repeat(80) }), 1, TODAY);

  expect(getTrimmedLength(fields.name)).toBe(60);
});

test("a shopping entry has an amount only when one usual pack is too little", () => {
  const buildEntry = (pcs) =>
    buildShoppingEntry(buildRecipeLine({ stockQuantities: { pcs } }), buildRecipe());

  expect([buildEntry(3).quantity, buildEntry(9).quantity]).toEqual([undefined, "9"]);
});
