import cases from "@tests/cases/listing-eligibility.json";

import { getListingRestriction } from "./listingEligibility";

test.each(cases)("$name has the restriction $expected", ({ today, expected, ...food }) => {
  expect(getListingRestriction(food, today)).toBe(expected);
});
