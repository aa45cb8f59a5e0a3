import { getEstimatedDateKind, getRecommendedStorage, getShelfLifeDays } from "./shelfLife";

test("a food's own row comes before the category rule", () => {
  expect(getShelfLifeDays({ foodId: "carrot", category: "produce" }, "fridge")).toBe(17);
});

test("the category rule applies once the category differs from the food's", () => {
  expect(getShelfLifeDays({ foodId: "carrot", category: "cooked" }, "fridge")).toBe(3);
});

test.each([null, "food-from-a-newer-catalog"])("foodId %s uses the category rule", (foodId) => {
  expect(getShelfLifeDays({ foodId, category: "meat" }, "freezer")).toBe(90);
});

test.each([
  ["beef-mince", "meat", "use_by"],
  ["milk", "dairy", "use_by"],
  ["cheddar", "dairy", "best_before"],
  [null, "cooked", "use_by"],
  [null, "produce", "best_before"],
])("the estimate for %s in %s is %s", (foodId, category, expected) => {
  expect(getEstimatedDateKind({ foodId, category })).toBe(expected);
});

test.each([
  ["chicken", "meat", "pantry", "fridge"],
  ["ice-cream", "frozen", "fridge", "freezer"],
  ["pasta-sauce", "condiment", "pantry", null],
])("%s (%s) in the %s is recommended %s", (foodId, category, storage, expected) => {
  expect(getRecommendedStorage({ foodId, category, storage })).toBe(expected);
});

test("an opened jar belongs in the fridge", () => {
  const sauce = { foodId: "pasta-sauce", category: "condiment", storage: "pantry" };

  expect(getRecommendedStorage({ ...sauce, openedOn: "2027-03-09" })).toBe("fridge");
});
