import { buildIngredient } from "@tests/builders/ingredient";
import { buildListing } from "@tests/builders/sharing";
import { NOW } from "@tests/builders/time";
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { startOfDay } from "date-fns/startOfDay";
import * as fc from "fast-check";

import { buildDefaultValues, buildOffer, getListingFormErrors } from "./listingForm";

const getTimeIn = (hours) => addHours(NOW, hours).toISOString();

function getErrors(source, changes, now = NOW) {
  return getListingFormErrors({ ...buildDefaultValues(source, now), ...changes }, source, now);
}

test("a form prefilled from shareable food is valid at every time of day", () => {
  const minutes = fc.integer({ min: 0, max: 1439 });

  fc.assert(
    fc.property(minutes, fc.integer({ min: 0, max: 3 }), (minute, daysLeft) => {
      const now = addMinutes(startOfDay(NOW), minute);
      expect(getErrors({ ingredient: buildIngredient({ daysLeft }) }, {}, now)).toEqual({});
    }),
    { seed: 1, examples: [[1439, 0]] },
  );
});

test.each([
  [{ title: "  " }, { title: "required" }],
  [{ title: "🍞".repeat(60) }, {}],
  [{ title: "x".repeat(61) }, { title: "max_length" }],
  [{ description: "x".repeat(301) }, { description: "max_length" }],
  [{ quantity: "1,5" }, { quantity: "more_than_owned" }],
  [{ quantity: "0" }, { quantity: "quantity_not_positive" }],
  [{ pickupFrom: getTimeIn(-2) }, { pickupFrom: "pickup_in_past" }],
  [{ pickupTo: getTimeIn(-1) }, { pickupTo: "pickup_in_past" }],
  [{ pickupFrom: getTimeIn(3), pickupTo: getTimeIn(2) }, { pickupTo: "pickup_before_start" }],
  [{ pickupTo: getTimeIn(72) }, { pickupTo: "pickup_after_food_date" }],
  [{ pickupTo: getTimeIn(169) }, { pickupTo: "pickup_too_far_ahead" }],
])("for 1 l of milk due in 2 days, %j gives the errors %j", (changes, expectedErrors) => {
  expect(getErrors({ ingredient: buildIngredient({ daysLeft: 2 }) }, changes)).toEqual(
    expectedErrors,
  );
});

test.each([
  [{}, { dateValue: "required" }],
  [{ dateKind: "none" }, {}],
  [{ dateKind: "use_by", dateValue: "2027-03-08" }, { dateValue: "too_old_to_share" }],
  [{ dateKind: "none", category: "cooked" }, { category: "cooked_not_shareable" }],
])("without an ingredient, %j gives the errors %j", (changes, expectedErrors) => {
  expect(getErrors({}, { title: "Apples", quantity: "A bag", ...changes })).toEqual(expectedErrors);
});

test("an edit may keep a start that has passed", () => {
  expect(getErrors({ listing: buildListing({ pickupFrom: getTimeIn(-5) }) })).toEqual({});
});

test("an edit after a missed pickup starts with a valid window", () => {
  const pastWindow = { pickupFrom: getTimeIn(-5), pickupTo: getTimeIn(-2) };

  expect(getErrors({ listing: buildListing({ state: "reserved", ...pastWindow }) })).toEqual({});
});

test("a part typed with a decimal comma is offered in the ingredient's unit", () => {
  const source = { ingredient: buildIngredient() };

  const offer = buildOffer({ ...buildDefaultValues(source, NOW), quantity: "0,5" }, source);

  expect(offer.quantity).toBe("0.5");
});

test("the title chooses the category of food without an ingredient", () => {
  const offer = buildOffer({ ...buildDefaultValues({}, NOW), title: "Lemons" }, {});

  expect(offer).toMatchObject({ foodId: "lemon", category: "produce" });
});

test("raw meat without an ingredient has a use-by date unless the user chooses another kind", () => {
  const values = { title: "Chicken thighs", quantity: "4", dateValue: "2027-03-08" };

  expect(getErrors({}, values)).toEqual({ dateValue: "too_old_to_share" });
});
