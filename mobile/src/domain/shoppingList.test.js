import { buildIngredient, buildShoppingItem } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";

import {
  buildHomeStock,
  describeHomeStock,
  listItemsToBuy,
  sortShoppingItems,
  suggestRepeatPurchases,
} from "./shoppingList";

const MILK = { name: "Milk", foodId: "milk" };

test("the stock at home totals every pack of the food", () => {
  const ingredients = [buildIngredient(MILK), buildIngredient({ ...MILK, quantity: "0.500" })];

  expect(describeHomeStock(MILK, buildHomeStock(ingredients, TODAY))).toBe("1.5 litres at home");
});

test("a kind of the food counts as at home", () => {
  const ingredients = [buildIngredient({ name: "Whole milk", foodId: "whole-milk" })];

  expect(describeHomeStock(MILK, buildHomeStock(ingredients, TODAY))).toBe("1 litre at home");
});

test("food past its use-by date does not count as at home", () => {
  const ingredients = [buildIngredient({ ...MILK, daysLeft: -1 })];

  expect(describeHomeStock(MILK, buildHomeStock(ingredients, TODAY))).toBeNull();
});

test("the newest item is listed first", () => {
  const [olderItem, newerItem] = [buildShoppingItem(), buildShoppingItem()];

  expect(sortShoppingItems([olderItem, newerItem])).toEqual([newerItem, olderItem]);
});

test("an item that two phones added is listed once, with the larger amount", () => {
  const items = [
    buildShoppingItem({ name: "Milk", quantity: "500", unit: "ml" }),
    buildShoppingItem({ name: "MILK", quantity: "2", unit: "l" }),
  ];

  expect(listItemsToBuy(items)).toMatchObject([{ quantity: "2", unit: "l" }]);
});

test("every phone keeps the same one of two equal items", () => {
  const [first, second] = [buildShoppingItem(), buildShoppingItem()];

  expect(listItemsToBuy([first, second])).toEqual(listItemsToBuy([second, first]));
});

test.each([
  ["different notes", { note: "Unwaxed" }, { note: "For the tart" }],
  ["amounts that cannot be compared", { unit: "pcs" }, { unit: "g" }],
])("items with %s stay apart", (_, ...fieldSets) => {
  expect(listItemsToBuy(fieldSets.map(buildShoppingItem))).toHaveLength(2);
});

test("a finished food is suggested once", () => {
  expect(suggestRepeatPurchases([MILK, { ...MILK, name: "Organic milk" }], [])).toEqual([MILK]);
});

test("food that is at home or on the list is not suggested", () => {
  expect(suggestRepeatPurchases([MILK], [buildShoppingItem(MILK)])).toEqual([]);
});

test("leftovers are not suggested", () => {
  const leftovers = { name: "Leftover curry", foodId: "curry", category: "cooked" };

  expect(suggestRepeatPurchases([leftovers], [])).toEqual([]);
});
