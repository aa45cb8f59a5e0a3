import { buildListing } from "@tests/builders/sharing";
import { TODAY } from "@tests/builders/time";

import { buildCollectedIngredient } from "./collectedIngredient";

test.each([
  ["About 2 kg", "2", "kg"],
  ["350 g, unopened", "350", "g"],
  ["1,5 l", "1.5", "l"],
  ["2 loaves", "2", "pcs"],
])("collected food described as %j is %s %s", (quantityText, quantity, unit) => {
  expect(buildCollectedIngredient(buildListing({ quantityText }), TODAY)).toMatchObject({
    quantity,
    unit,
  });
});

test("a number in the title does not change the collected amount", () => {
  const listing = buildListing({ title: "Eggs x6", quantityText: "6" });

  expect(buildCollectedIngredient(listing, TODAY).quantity).toBe("6");
});

test("collected food keeps the sharer's storage and date", () => {
  const food = {
    storage: "freezer",
    dateKind: "use_by",
    dateValue: "2027-05-01",
    dateEstimated: true,
  };

  expect(buildCollectedIngredient(buildListing(food), TODAY)).toMatchObject(food);
});
