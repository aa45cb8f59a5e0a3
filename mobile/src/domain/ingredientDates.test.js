import * as fc from "fast-check";

import { listFoods } from "./catalog";
import { addCalendarDays } from "./dates";
import { estimateDate, getThawStorage, moveIngredient, openIngredient } from "./ingredientDates";
import { buildNewIngredient } from "./newIngredient";

const PURCHASE_DATE = "2027-03-04";

function buildPurchase(name, overrides) {
  return buildNewIngredient({ name, today: PURCHASE_DATE, ...overrides });
}

const purchases = fc
  .tuple(fc.constantFrom(...listFoods()), fc.constantFrom("fridge", "pantry"))
  .map(([food, storage]) => buildPurchase(food.name, { storage }));
const laterDates = fc.nat(60).map((dayCount) => addCalendarDays(PURCHASE_DATE, dayCount));

describe("estimating", () => {
  test.each([
    ["2027-03-04", "2027-03-09"],
    ["2027-11-05", "2027-11-10"],
    ["2027-12-30", "2028-01-04"],
  ])("spinach bought on %s is due on %s", (purchasedOn, dateValue) => {
    const estimate = estimateDate({ ...buildPurchase("Spinach"), purchasedOn });

    expect(estimate).toEqual({ dateKind: "best_before", dateValue, dateEstimated: true });
  });

  test("a new estimate still respects the opening date", () => {
    const sauce = { ...buildPurchase("Pasta sauce"), openedOn: "2027-03-10" };

    expect(estimateDate(sauce).dateValue).toBe("2027-03-14");
  });
});

describe("freezing", () => {
  test("an estimate is recalculated from the freezer rule and the purchase date", () => {
    const { fields } = moveIngredient(buildPurchase("Mince"), "freezer", "2027-03-05");

    expect(fields).toMatchObject({ storage: "freezer", dateValue: "2027-06-17" });
  });

  test.each([{}, { dateValue: "2027-03-06" }])(
    "food past its use-by date is not revived: %j",
    (overrides) => {
      const change = moveIngredient(buildPurchase("Mince", overrides), "freezer", "2027-03-07");

      expect(change).toEqual({ fields: { storage: "freezer" }, offeredFields: null });
    },
  );

  test("a printed date stays, and the offered estimate keeps it as printedDate", () => {
    const mince = buildPurchase("Mince", { dateValue: "2027-03-06" });

    expect(moveIngredient(mince, "freezer", "2027-03-06")).toEqual({
      fields: { storage: "freezer" },
      offeredFields: {
        dateKind: "use_by",
        dateValue: "2027-06-17",
        dateEstimated: true,
        printedDate: "2027-03-06",
      },
    });
  });

  test("food without a date gets none", () => {
    const change = moveIngredient(
      buildPurchase("Bread", { dateKind: "none" }),
      "freezer",
      PURCHASE_DATE,
    );

    expect(change).toEqual({ fields: { storage: "freezer" }, offeredFields: null });
  });

  test("the date never gets earlier", () => {
    fc.assert(
      fc.property(purchases, laterDates, (ingredient, today) => {
        const frozen = { ...ingredient, ...moveIngredient(ingredient, "freezer", today).fields };

        expect(frozen.dateValue >= ingredient.dateValue).toBe(true);
      }),
    );
  });
});

describe("thawing", () => {
  const frozenMince = buildPurchase("Mince", { storage: "freezer" });

  test("the estimate counts from the day of the move", () => {
    expect(moveIngredient(frozenMince, "fridge", "2027-04-01").fields.dateValue).toBe("2027-04-03");
  });

  test("meat thawed in the pantry is due that day", () => {
    expect(moveIngredient(frozenMince, "pantry", "2027-04-01").fields.dateValue).toBe("2027-04-01");
  });

  test("the original printed date survives a second recalculation", () => {
    const mince = { ...frozenMince, printedDate: "2027-03-06" };

    expect(moveIngredient(mince, "fridge", "2027-04-01").fields.printedDate).toBe("2027-03-06");
  });

  test.each([
    ["Mince", "fridge"],
    ["Frozen peas", "fridge"],
    ["Baked beans", "fridge"],
    ["Bread", "pantry"],
  ])("%s thaws in the %s", (name, expected) => {
    expect(getThawStorage(buildPurchase(name))).toBe(expected);
  });
});

describe("moving between fridge and pantry", () => {
  test("an estimate follows the new storage", () => {
    const chicken = buildPurchase("Chicken", { storage: "pantry" });

    expect(moveIngredient(chicken, "fridge", PURCHASE_DATE).fields.dateValue).toBe("2027-03-06");
  });

  test("a printed date gets no offer", () => {
    const apples = buildPurchase("Apples", { dateValue: "2027-03-20" });

    expect(moveIngredient(apples, "pantry", PURCHASE_DATE).offeredFields).toBeNull();
  });

  test("thawed food does not fall back to its purchase date", () => {
    const bread = buildPurchase("Bread", { storage: "freezer" });
    const thawedBread = { ...bread, ...moveIngredient(bread, "pantry", "2027-04-01").fields };

    expect(moveIngredient(thawedBread, "fridge", "2027-04-02").fields).toEqual({
      storage: "fridge",
    });
  });
});

describe("opening", () => {
  test("an estimate is shortened", () => {
    const { fields } = openIngredient(buildPurchase("Pasta sauce"), "2027-03-10");

    expect(fields).toMatchObject({ openedOn: "2027-03-10", dateValue: "2027-03-14" });
  });

  test("milk opened the day before its use-by date keeps that date", () => {
    const change = openIngredient(buildPurchase("Milk", { dateValue: "2027-03-10" }), "2027-03-09");

    expect(change).toEqual({ fields: { openedOn: "2027-03-09" }, offeredFields: null });
  });

  test("an earlier estimate is offered for a printed date", () => {
    const sauce = buildPurchase("Pasta sauce", { dateValue: "2028-01-01" });

    expect(openIngredient(sauce, "2027-03-10").offeredFields).toMatchObject({
      dateValue: "2027-03-14",
      printedDate: "2028-01-01",
    });
  });

  test("food in the freezer keeps its date", () => {
    const bacon = buildPurchase("Bacon", { storage: "freezer" });

    expect(openIngredient(bacon, "2027-03-05").fields).toEqual({ openedOn: "2027-03-05" });
  });

  test("the date never gets later", () => {
    fc.assert(
      fc.property(purchases, laterDates, (ingredient, today) => {
        const opened = { ...ingredient, ...openIngredient(ingredient, today).fields };

        expect(opened.dateValue <= ingredient.dateValue).toBe(true);
      }),
    );
  });
});
