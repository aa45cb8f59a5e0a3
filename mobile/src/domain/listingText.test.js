import { buildListing, buildRequest } from "@tests/builders/sharing";
import { NOW, TODAY } from "@tests/builders/time";

import { describeLiveListing, formatDistance, formatPickupWindow } from "./listingText";

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

test.each([
  ["2027-03-09T17:00", "2027-03-09T20:00", "Today 17:00–20:00"],
  ["2027-03-09T17:00", "2027-03-10T20:00", "Today 17:00 – tomorrow 20:00"],
  ["2027-03-08T17:00", "2027-03-10T20:00", "Until tomorrow 20:00"],
])("the window from %s to %s reads %j", (pickupFrom, pickupTo, expected) => {
  expect(formatPickupWindow({ pickupFrom, pickupTo }, TODAY)).toBe(expected);
});

test.each([
  [0, "Your area"],
  [0.7, "~0.5 km"],
  [2.9, "~3 km"],
])("a distance of %d km reads %j", (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  ["open", ["withdrawn"], "On offer"],
  ["open", ["pending", "pending"], "On offer · 2 requests"],
  ["reserved", ["accepted", "pending"], "Reserved for Alex"],
])(
  "a listing that is %s with the requests %j reads %j",
  (listingState, requestStates, expected) => {
    const requests = requestStates.map((state) => buildRequest({ state }));

    expect(describeLiveListing(buildListing({ state: listingState, requests }))).toBe(expected);
  },
);
