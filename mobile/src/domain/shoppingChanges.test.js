import { buildIngredient, buildShoppingItem } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";
import { array, assert, constantFrom, integer, property, record } from "fast-check";

import { resolveEntry } from "./newIngredient";
import { parseQuickEntryList } from "./quickEntry";
import {
  buildEditedFields,
  buildPutAwayChanges,
  buildRepeatEntry,
  buildShoppingAdditions,
  buildShoppingChanges,
} from "./shoppingChanges";
import { listItemsToBuy } from "./shoppingList";

function buildItem(name, overrides) {
  return buildShoppingItem({ ...resolveEntry({ name }), ...overrides });
}

describe("buildShoppingAdditions", () => {
  const courgettes = buildItem("Courgettes", { quantity: "1.000", unit: "kg" });
  const addText = (text, items = [courgettes]) =>
    buildShoppingAdditions(parseQuickEntryList(text), items);

  test.each(["500 g COURGETTE", "0,5 kg courgettes"])("%s merges in the listed unit", (text) => {
    expect(addText(text)).toEqual([
      { collection: "shoppingItems", id: courgettes.id, fields: { quantity: "1.5" } },
    ]);
  });

  test("a duplicate without an amount changes nothing", () => {
    expect(addText("courgette")).toEqual([]);
  });

  test("an amount that cannot be converted becomes its own item", () => {
    expect(addText("2 courgettes")).toMatchObject([
      { id: undefined, fields: { quantity: "2", unit: "pcs" } },
    ]);
  });

  test("nothing merges into an item that is in the basket", () => {
    expect(addText("500 g courgettes", [{ ...courgettes, checked: true }])).toMatchObject([
      { id: undefined },
    ]);
  });

  test.each(["2 red apples, 2 green apples", "cat food, dog food"])("%s stay separate", (text) => {
    expect(addText(text)).toHaveLength(2);
  });

  test("a merged quantity stays within the server's limit", () => {
    expect(addText("999999 kg courgettes")[0].fields.quantity).toBe("999999.999");
  });

  test("a merge never replaces a note", () => {
    const entry = { name: "Courgettes", note: "For the soup" };

    expect(buildShoppingAdditions([entry], [{ ...courgettes, note: "Small ones" }])).toEqual([]);
  });

  test("duplicates within one call add up exactly", () => {
    const amount = record({ count: integer({ min: 1, max: 99 }), unit: constantFrom("g", "kg") });
    const toGrams = (quantity, unit) => Math.round(quantity * (unit === "kg" ? 1000 : 1));
    assert(
      property(array(amount, { minLength: 1, maxLength: 8 }), (amounts) => {
        const entries = amounts.map(({ count, unit }) => ({
          name: "Rice",
          quantity: String(count),
          unit,
        }));
        const expectedGrams = amounts.reduce(
          (sum, { count, unit }) => sum + toGrams(count, unit),
          0,
        );

        const changes = buildShoppingAdditions(entries, []);

        expect(changes.map(({ fields }) => toGrams(fields.quantity, fields.unit))).toEqual([
          expectedGrams,
        ]);
      }),
    );
  });
});

test("checking an item deletes its duplicate and takes over the note", () => {
  const duplicate = buildShoppingItem({ note: "Unwaxed" });
  const [item] = listItemsToBuy([duplicate, buildShoppingItem({ quantity: "2" })]);

  expect(buildShoppingChanges(item, { checked: true })).toMatchObject([
    { id: item.id, fields: { checked: true, note: "Unwaxed" } },
    { id: duplicate.id, fields: { deleted: true } },
  ]);
});

test.each([
  ["raises a remainder to the usual pack size", "2", "6"],
  ["keeps a larger quantity", "12", "12"],
])("Buy again %s", (_, quantity, expected) => {
  const eggs = buildIngredient({ name: "Eggs", foodId: "egg", quantity, unit: "pcs" });

  expect(buildRepeatEntry(eggs).quantity).toBe(expected);
});

describe("buildEditedFields", () => {
  const milk = buildItem("Milk", { quantity: "1.000", unit: "l" });
  const values = { name: "Milk ", quantity: "1", unit: "l", note: "" };

  test("unchanged values give no fields", () => {
    expect(buildEditedFields(milk, values)).toEqual({});
  });

  test("a new name is matched to its food", () => {
    expect(buildEditedFields(milk, { ...values, name: "Eggs" })).toEqual({
      name: "Eggs",
      foodId: "egg",
      category: "eggs",
    });
  });
});

describe("buildPutAwayChanges", () => {
  test("food becomes an ingredient with an estimated date and leaves the list", () => {
    const spinach = buildItem("Spinach", { quantity: "250", unit: "g" });

    expect(buildPutAwayChanges([spinach], TODAY, () => undefined)).toMatchObject([
      {
        collection: "ingredients",
        fields: { name: "Spinach", quantity: "250", dateValue: "2027-03-14", dateEstimated: true },
      },
      { collection: "shoppingItems", id: spinach.id, fields: { deleted: true } },
    ]);
  });

  test("the ingredient takes the item's ID, so that a repeat creates no duplicate", () => {
    const bread = buildItem("Bread");

    expect(buildPutAwayChanges([bread], TODAY, () => undefined)[0].id).toBe(bread.id);
  });

  test("food goes where the household kept it last time", () => {
    const [{ fields }] = buildPutAwayChanges([buildItem("Bread")], TODAY, () => ({
      storage: "freezer",
    }));

    expect(fields.storage).toBe("freezer");
  });

  test("an item that is not food only leaves the list", () => {
    expect(buildPutAwayChanges([buildItem("Toilet roll")], TODAY, () => undefined)).toMatchObject([
      { collection: "shoppingItems", fields: { deleted: true } },
    ]);
  });
});
