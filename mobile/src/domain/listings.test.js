import { buildIngredient } from "@tests/builders/ingredient";
import { buildListing, buildRequest } from "@tests/builders/sharing";
import { TODAY } from "@tests/builders/time";

import {
  buildCollectedIngredient,
  findCurrentRequest,
  suggestIngredientsToShare,
} from "./listings";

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

test("collected food keeps the sharer's storage and date", () => {
  const food = {
    storage: "freezer",
    dateKind: "use_by",
    dateValue: "2027-05-01",
    dateEstimated: true,
  };

  expect(buildCollectedIngredient(buildListing(food), TODAY)).toMatchObject(food);
});

test("a request from before a relisting is not the current one", () => {
  const requests = [buildRequest({ state: "declined", createdAt: "2027-03-01T00:00:00Z" })];

  expect(findCurrentRequest(buildListing({ requests }))).toBeNull();
});

test("suggestions are shareable, unlisted food, soonest first", () => {
  const [later, expired, listed, sooner] = [9, -1, 1, 2].map((daysLeft) =>
    buildIngredient({ daysLeft }),
  );
  const listings = [buildListing({ ingredientId: listed.id })];

  const suggestions = suggestIngredientsToShare([later, expired, listed, sooner], listings, TODAY);

  expect(suggestions).toEqual([sooner, later]);
});
