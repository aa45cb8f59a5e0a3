import { buildIngredient, buildShoppingItem } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";

import {
  buildHomeStock,
  describeHomeStock,
  sortShoppingItems,
  suggestRepeatPurchases,
} from "./shoppingList";

const MILK = { name: "Milk", foodId: "milk" };

test("the stock at home totals every pack of the food", () => {
  const ingredients = [buildIngredient(MILK), buildIngredient({ ...MILK, quantity: "0.500" })];

  expect(describeHomeStock(MILK, buildHomeStock(ingredients, TODAY))).toBe("1.5 litres at home");
});

test("food past its use-by date does not count as at home", () => {
  const ingredients = [buildIngredient({ ...MILK, daysLeft: -1 })];

  expect(describeHomeStock(MILK, buildHomeStock(ingredients, TODAY))).toBeNull();
});

test("the newest item is listed first", () => {
  const [olderItem, newerItem] = [buildShoppingItem(), buildShoppingItem()];

  expect(sortShoppingItems([olderItem, newerItem])).toEqual([newerItem, olderItem]);
});

test("a finished food is suggested once", () => {
  expect(suggestRepeatPurchases([MILK, { ...MILK, name: "Organic milk" }], [])).toEqual([MILK]);
});

test("food that is at home or on the list is not suggested", () => {
  expect(suggestRepeatPurchases([MILK], [buildShoppingItem(MILK)])).toEqual([]);
});
