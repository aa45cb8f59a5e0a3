import { buildIngredient } from "@tests/builders/ingredient";
import { buildListing, buildRequest } from "@tests/builders/sharing";
import { TODAY } from "@tests/builders/time";

import { findCurrentRequest, getRequestStatus, suggestIngredientsToShare } from "./listings";

test("a request from before a relisting is not the current one", () => {
  const requests = [buildRequest({ state: "declined", createdAt: "2027-03-01T00:00:00Z" })];

  expect(findCurrentRequest(buildListing({ requests }))).toBeNull();
});

test("a request from before a relisting is closed, not declined", () => {
  const request = buildRequest({ state: "declined", createdAt: "2027-03-01T00:00:00Z" });

  expect(getRequestStatus(request, buildListing())).toBe("closed");
});

test("suggestions are shareable, unlisted food, soonest first", () => {
  const [later, expired, listed, sooner] = [9, -1, 1, 2].map((daysLeft) =>
    buildIngredient({ daysLeft }),
  );
  const listings = [buildListing({ ingredientId: listed.id })];

  const suggestions = suggestIngredientsToShare([later, expired, listed, sooner], listings, TODAY);

  expect(suggestions).toEqual([sooner, later]);
});
