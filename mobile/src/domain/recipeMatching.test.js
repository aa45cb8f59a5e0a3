import { buildIngredient } from "@tests/builders/ingredient";
import { buildProfile } from "@tests/builders/profile";
import { buildRecipe, buildRecipeLine } from "@tests/builders/recipe";
import { buildListing } from "@tests/builders/sharing";
import { TODAY } from "@tests/builders/time";

import { buildNewIngredient } from "./newIngredient";
import { listAllergens, listUsableIngredients, matchRecipe, needsThawing } from "./recipeMatching";
import { describeAvailability } from "./recipeText";

const CHEESE_IDS = ["cheese", "cheddar", "gouda"];
const CHEDDAR_LINE = buildRecipeLine({ foodId: "cheddar", acceptedFoodIds: CHEESE_IDS });
const BREAD_LINE = buildRecipeLine({ foodId: "bread", acceptedFoodIds: ["bread", "sourdough"] });
const WALNUT_BREAD = buildIngredient({ name: "Walnut bread", foodId: "bread" });
const NUT_ALLERGY = { avoidedAllergens: ["tree_nuts"] };

function matchLines(lines, ingredients, profileFields) {
  const usableIngredients = listUsableIngredients(ingredients, TODAY, []);
  return matchRecipe(buildRecipe({ lines }), usableIngredients, buildProfile(profileFields));
}

function listNames(lines) {
  return lines.map((line) => line.name);
}

test("spring onions satisfy spring onion, but eggplant does not satisfy egg", () => {
  const stock = ["Spring onions", "Eggplant"].map((name) =>
    buildIngredient(buildNewIngredient({ name, today: TODAY })),
  );
  const lines = [
    buildRecipeLine({ name: "spring onion", foodId: "spring-onion" }),
    buildRecipeLine({ name: "egg" }),
  ];

  const { ownedLines, missingLines } = matchLines(lines, stock);

  expect([listNames(ownedLines), listNames(missingLines)]).toEqual([["spring onion"], ["egg"]]);
});

test("packs are ordered by date, with undated ones last", () => {
  const [undated, later, sooner] = [{ dateKind: "none" }, { daysLeft: 9 }, { daysLeft: 1 }].map(
    (fields) => buildIngredient({ foodId: "egg", ...fields }),
  );

  const { ownedLines } = matchLines([buildRecipeLine()], [undated, later, sooner]);

  expect(ownedLines[0].packs).toEqual([sooner, later, undated]);
});

test.each([
  ["past its use-by date", { daysLeft: -1 }],
  ["already cooked into a dish", { category: "cooked" }],
])("food that is %s counts as missing", (_, fields) => {
  const eggs = buildIngredient({ foodId: "egg", ...fields });

  expect(matchLines([buildRecipeLine()], [eggs]).missingLines).toHaveLength(1);
});

test.each([
  [{ state: "reserved" }, 0],
  [{ state: "reserved", isPartial: true }, 1],
  [{ state: "open" }, 1],
])("a listing with %j leaves %d usable packs", (fields, expectedCount) => {
  const milk = buildIngredient();
  const listing = buildListing({ ingredientId: milk.id, ...fields });

  expect(listUsableIngredients([milk], TODAY, [listing])).toHaveLength(expectedCount);
});

test("a pack whose name has an avoided allergen fills no line", () => {
  expect(matchLines([BREAD_LINE], [WALNUT_BREAD], NUT_ALLERGY).ownedLines).toEqual([]);
});

test("another kind of the food replaces a pack with an avoided allergen", () => {
  const sourdough = buildIngredient({ name: "Sourdough", foodId: "sourdough" });

  const { ownedLines } = matchLines([BREAD_LINE], [WALNUT_BREAD, sourdough], NUT_ALLERGY);

  expect(ownedLines[0].packs).toEqual([sourdough]);
});

test("another kind of the food must also suit the diet", () => {
  const gouda = buildIngredient({ name: "Gouda with ham", foodId: "gouda" });

  expect(matchLines([CHEDDAR_LINE], [gouda], { diet: "vegetarian" }).ownedLines).toEqual([]);
});

test("the allergens of a dish include those of a later purchase", () => {
  const match = matchLines([BREAD_LINE], [WALNUT_BREAD]);

  expect(listAllergens(buildRecipe(), match)).toContain("tree_nuts");
});

test("staples and optional extras are never missing", () => {
  const lines = [buildRecipeLine({ isStaple: true }), buildRecipeLine({ isOptional: true })];

  expect(matchLines(lines, []).missingLines).toEqual([]);
});

test("another kind of the food replaces the named one", () => {
  const gouda = buildIngredient({ foodId: "gouda" });

  expect(matchLines([CHEDDAR_LINE], [gouda]).ownedLines[0].packs).toEqual([gouda]);
});

test("another kind of the food is not used beside the named one", () => {
  const [cheddar, gouda] = ["cheddar", "gouda"].map((foodId) => buildIngredient({ foodId }));

  expect(matchLines([CHEDDAR_LINE], [gouda, cheddar]).ownedLines[0].packs).toEqual([cheddar]);
});

test("food outside the catalog is matched by name, ignoring case, accents and plurals", () => {
  const line = buildRecipeLine({ name: "piment d’Espelette", foodId: null });
  const stock = [buildIngredient({ name: "Piments d'Éspelette", foodId: null })];

  expect(matchLines([line], stock).ownedLines).toHaveLength(1);
});

test("too little of an ingredient does not count as having everything", () => {
  const egg = buildIngredient({ foodId: "egg", quantity: "1", unit: "pcs" });

  expect(describeAvailability(matchLines([buildRecipeLine()], [egg]))).toBe("Low on: eggs");
});

test("meat and seafood from the freezer need thawing, but ice cream and peas do not", () => {
  const foodIds = ["chicken-breast", "frozen-prawn", "ice-cream", "frozen-pea"];

  expect(foodIds.filter((foodId) => needsThawing({ foodId, storage: "freezer" }))).toEqual([
    "chicken-breast",
    "frozen-prawn",
  ]);
});
