import { buildIngredient } from "@tests/builders/ingredient";
import { NOW } from "@tests/builders/time";

import { adjustPickupEnd } from "./pickupWindow";

const toTimestamp = (localTime) => new Date(localTime).toISOString();

test.each([
  ["before the end keeps the end", "2027-03-10T19:00", "2027-03-10T20:00"],
  ["past the end moves the end", "2027-03-11T17:00", "2027-03-11T20:00"],
  ["late on the use-by day ends with that day", "2027-03-11T22:00", "2027-03-11T23:59:59"],
  ["after the use-by day keeps the end", "2027-03-12T10:00", "2027-03-10T20:00"],
])("a start %s", (_, start, expectedEnd) => {
  const values = { pickupFrom: toTimestamp(start), pickupTo: toTimestamp("2027-03-10T20:00") };

  const end = adjustPickupEnd(values, buildIngredient({ daysLeft: 2 }), NOW);

  expect(end).toBe(toTimestamp(expectedEnd));
});
