import { buildIngredient } from "@tests/builders/ingredient";
import { NOW } from "@tests/builders/time";

import { describePastItem, getWasteTrend, groupByDay } from "./history";

test("a day ends at local midnight", () => {
  const times = [new Date(2027, 2, 9, 23, 59), new Date(2027, 2, 9), new Date(2027, 2, 8, 23, 59)];

  const groups = groupByDay(times.map((time) => ({ statusChangedAt: time.toISOString() })));

  expect(groups.map(({ key, rows }) => [key, rows.length])).toEqual([
    ["2027-03-09", 2],
    ["2027-03-08", 1],
  ]);
});

test.each([
  [{ daysLeft: -3 }, "1 litre · 3 days over"],
  [{ daysLeft: 0 }, "1 litre · on its last day"],
  [{ daysLeft: 1 }, "1 litre · 1 day to spare"],
  [{ dateKind: "none", dateValue: null }, "1 litre"],
  [{ receiverName: "Grace" }, "1 litre · to Grace"],
  [{ recipeTitle: "Sunday pancakes" }, "1 litre · Sunday pancakes"],
])("an item with %j is described as %s", (fields, expectedText) => {
  const item = buildIngredient({ ...fields, statusChangedAt: NOW.toISOString() });

  expect(describePastItem(item)).toBe(expectedText);
});

test.each([
  ["improving", [6, 5, 3, 3, 2, 1]],
  ["steady", [1, 1, 2, 2, 3, 3]],
  ["steady", [2, 2, 2, 2, 2, 0]],
])("the trend is %s for weekly discards of %j", (expectedTrend, discardCounts) => {
  const weeks = discardCounts.map((discardedCount) => ({ discardedCount }));

  expect(getWasteTrend({ savedPercent: 80, counts: { discarded: 10 }, weeks })).toBe(expectedTrend);
});

test("there is no praise while everything was discarded", () => {
  const summary = { savedPercent: 0, counts: { discarded: 1 }, weeks: [] };

  expect(getWasteTrend(summary)).toBe("nothingSaved");
});
