import { buildIngredient } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";

import { filterIngredients, groupIngredients } from "./fridgeList";
import { buildListEntries } from "./listEntries";
import { getShelfLifeProgress } from "./shelfLifeProgress";

const LEAD_DAYS = 2;
const NO_DATE = { dateKind: "none", dateValue: null };

describe("filterIngredients", () => {
  const [yesterday, today, inTwoDays, inThreeDays] = [-1, 0, 2, 3].map((daysLeft) =>
    buildIngredient({ daysLeft }),
  );
  const pastBestBefore = buildIngredient({ daysLeft: -4, dateKind: "best_before" });
  const rows = [yesterday, today, inTwoDays, inThreeDays, pastBestBefore, buildIngredient(NO_DATE)];

  test("Expiring soon lists food due from today up to the lead time", () => {
    expect(filterIngredients(rows, TODAY, LEAD_DAYS).expiring).toEqual([today, inTwoDays]);
  });

  test("Expired also lists food past its best-before date", () => {
    expect(filterIngredients(rows, TODAY, LEAD_DAYS).expired).toEqual([yesterday, pastBestBefore]);
  });
});

describe("groupIngredients", () => {
  test("groups are in storage order and never empty", () => {
    const rows = ["pantry", "fridge"].map((storage) => buildIngredient({ storage }));

    expect(groupIngredients(rows, TODAY, LEAD_DAYS)).toMatchObject([
      { storage: "fridge" },
      { storage: "pantry" },
    ]);
  });

  test("rows sort by date and then by name, with undated food last", () => {
    const rows = [
      buildIngredient({ name: "Honey", ...NO_DATE }),
      buildIngredient({ name: "Milk", daysLeft: 3 }),
      buildIngredient({ name: "Cream", daysLeft: 3 }),
      buildIngredient({ name: "Tofu", daysLeft: -1 }),
    ];

    const [group] = groupIngredients(rows, TODAY, LEAD_DAYS);

    expect(group.rows.map(({ name }) => name)).toEqual(["Tofu", "Cream", "Milk", "Honey"]);
  });

  test("food that is expiring or past its date needs attention", () => {
    const rows = [-1, 0, 2, 3].map((daysLeft) => buildIngredient({ daysLeft }));

    expect(groupIngredients(rows, TODAY, LEAD_DAYS)[0].attentionCount).toBe(3);
  });
});

describe("buildListEntries", () => {
  const groups = [
    { key: "toBuy", rows: [{ id: "a" }, { id: "b" }] },
    { key: "basket", rows: [{ id: "c" }], footer: "Put away" },
  ];

  test("only the last entry of a group closes its card", () => {
    const lastEntries = buildListEntries(groups, new Set()).filter(({ isLast }) => isLast);

    expect(lastEntries.map(({ key }) => key)).toEqual(["b", "basket-footer"]);
  });

  test("a collapsed group keeps its header and footer", () => {
    const entries = buildListEntries(groups, new Set(["toBuy", "basket"]));

    expect(entries.map(({ key }) => key)).toEqual(["toBuy", "basket", "basket-footer"]);
  });
});

test.each([
  ["bought 3 days ago with 2 left", "2027-03-06", "2027-03-11", 2, 5],
  ["due today", "2027-03-06", TODAY, 1, 3],
  ["bought and due today", TODAY, TODAY, 1, 1],
])("the shelf-life bar of food %s", (_, purchasedOn, dateValue, remainingDays, totalDays) => {
  expect(getShelfLifeProgress({ purchasedOn, dateValue }, TODAY)).toEqual({
    remainingDays,
    totalDays,
  });
});
