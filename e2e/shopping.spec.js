import { getButton, openTab } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { swipeElement } from "./support/gestures";
import {
  addIngredients,
  addShoppingItems,
  getDateInDays,
  listIngredients,
  listShoppingItems,
} from "./support/ingredients";

const SHOPPING_TAB = { path: "/shopping" };

function getItem(page, name) {
  return page.getByRole("checkbox", { name });
}

async function addItems(page, text) {
  await page.getByLabel("Add an item").fill(text);
  await page.getByLabel("Add an item").press("Enter");
}

async function openEmptyListOffline(openApp, account) {
  const page = await openApp(account, SHOPPING_TAB);
  await expect(page.getByText("Nothing to buy")).toBeVisible();
  await page.context().setOffline(true);
  return page;
}

test("one line adds several items and merges a duplicate", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addShoppingItems(account, [{ name: "Mince", quantity: "1", unit: "kg" }]);
  const page = await openApp(account, SHOPPING_TAB);
  await expect(getItem(page, "Mince, 1 kg")).toBeVisible();

  await addItems(page, "milk, 6 eggs, 500 g mince");

  await expect(getItem(page, "Eggs, 6 pcs")).toBeVisible();
  await expect(getItem(page, "Mince, 1.5 kg")).toBeVisible();
  await expect.poll(() => listShoppingItems(account)).toHaveLength(3);
});

test("food that is already at home says so", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Free-range eggs", foodId: "egg", quantity: "4" }]);
  const page = await openApp(account, SHOPPING_TAB);

  await addItems(page, "eggs");

  await expect(getItem(page, "Eggs")).toContainText("4 pcs at home");
});

test("a swipe left offers Remove", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addShoppingItems(account, [{ name: "Lemons" }]);
  const page = await openApp(account, SHOPPING_TAB);

  await swipeElement(getItem(page, "Lemons"), -150);
  await getButton(page, "Remove").click();

  await expect.poll(() => listShoppingItems(account)).toEqual([]);
});

test("Undo after Put away restores the list and the fridge", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addShoppingItems(account, [{ name: "Spinach", checked: true }]);
  const page = await openApp(account, SHOPPING_TAB);
  await getButton(page, "Put 1 item away").click();

  await getButton(page, "Undo").click();

  await expect(getItem(page, "Spinach")).toBeChecked();
  await openTab(page, "Fridge");
  await expect(page.getByText("Your fridge is empty")).toBeVisible();
});

test("a whole shop done offline reaches the server on reconnecting", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openEmptyListOffline(openApp, account);

  await addItems(page, "200 g Spinach, Toilet roll, Lemons");
  await getItem(page, "Spinach").click();
  await getItem(page, "Toilet roll").click();
  await getButton(page, "Put 2 items away").click();
  await openTab(page, "Fridge");
  await expect(getButton(page, /^Spinach, 200 g/)).toContainText("Not synced");
  await page.context().setOffline(false);

  await expect
    .poll(() => listIngredients(account))
    .toMatchObject([{ name: "Spinach", dateValue: getDateInDays(5), dateEstimated: true }]);
  await expect.poll(() => listShoppingItems(account)).toMatchObject([{ name: "Lemons" }]);
});

test("an item that an offline phone and another phone both add is one item", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openEmptyListOffline(openApp, account);
  await addItems(page, "lemon");
  await addShoppingItems(account, [{ name: "Lemons", quantity: "9" }]);
  await page.context().setOffline(false);

  await getItem(page, "Lemons, 9 pcs").click();

  await expect(getItem(page, "Lemon")).toHaveCount(1);
  await expect.poll(() => listShoppingItems(account)).toMatchObject([{ checked: true }]);
});
