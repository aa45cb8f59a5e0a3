import { randomUUID } from "node:crypto";

import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { submitPhoto } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { longPressElement, swipeElement } from "../support/gestures";
import { addIngredients, getDateInDays } from "../support/ingredients";

const LONG_NAME = "Slow-roasted tomato, red pepper and mascarpone pasta sauce 2";
const INGREDIENTS = [
  ["Chicken thighs", "chicken-thigh", "meat", "450 g", -1, { dateKind: "use_by" }],
  ["Semi-skimmed milk", "milk", "dairy", "500 ml", 0, { dateKind: "use_by" }],
  ["Mushrooms", "mushroom", "produce", "250 g", 1],
  ["Spinach", "spinach", "produce", "200 g", 2, { dateEstimated: true, note: "Washed" }],
  ["Free-range eggs", "egg", "eggs", "4 pcs", 9],
  ["Peas", "frozen-pea", "frozen", "1 kg", 120, { storage: "freezer", dateEstimated: true }],
  ["Oat biscuits", "biscuit", "dry", "1 pack", -4, { storage: "pantry" }],
  [LONG_NAME, null, "condiment", "350 g", -2, { storage: "pantry", brand: "Casa Rossa" }],
  ["Honey", "honey", "condiment", "340 g", 0, { storage: "pantry", dateKind: "none" }],
].map(([name, foodId, category, amount, daysLeft, overrides]) => {
  const [quantity, unit] = amount.split(" ");
  const dates = { daysLeft, dateKind: "best_before", purchasedOn: getDateInDays(-3) };
  return { name, foodId, category, quantity, unit, ...dates, ...overrides };
});

test("Fridge tab without food", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), {
    beforeLoad: (newPage) => newPage.route("**/sync", () => {}),
  });
  await expect(page.getByLabel("Loading")).toBeVisible();
  await captureScreen(page, "fridge/loading");

  await page.route("**/sync", (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByText("That didn’t work")).toBeVisible();
  await captureScreen(page, "fridge/error");

  await page.context().setOffline(true);
  await captureScreen(page, "fridge/offline-before-first-sync");

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByText("Your fridge is empty")).toBeVisible();
  await captureScreen(page, "fridge/empty");
});

test("Fridge tab", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, INGREDIENTS);
  const page = await openApp(account);
  await expect(getButton(page, /^Spinach/)).toBeVisible();
  await captureScreen(page, "fridge/list");

  await swipeElement(getButton(page, /^Chicken/), -160);
  await captureScreen(page, "fridge/swipe-left");

  await swipeElement(getButton(page, /^Semi-skimmed/), 130, () =>
    captureScreen(page, "fridge/swipe-right"),
  );
  await captureScreen(page, "fridge/undo");

  await page.getByLabel("Search your food").fill("durian");
  await captureScreen(page, "fridge/no-results");

  await getButton(page, "Clear search").click();
  await longPressElement(getButton(page, /^Mushrooms/));
  await page.getByRole("checkbox", { name: /^Spinach/ }).click();
  await captureScreen(page, "fridge/selection");

  await page.context().setOffline(true);
  await getButton(page, "Move").click();
  await captureScreen(page, "fridge/move-sheet");

  await page.getByRole("radio", { name: "Freezer" }).click();
  await getButton(page, "Keep printed date").click();
  await getButton(page, /^Fridge, /).click();
  await captureScreen(page, "fridge/offline");

  await page.context().setOffline(false);
  await page.getByLabel("Search your food").fill("sauce");
  await captureScreen(page, "fridge/long-name");

  await page.getByRole("radio", { name: /^Expiring soon/ }).click();
  await captureScreen(page, "fridge/no-filter-results");
});

test("Ingredient detail", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const rows = await addIngredients(account, INGREDIENTS);
  const page = await openApp(account, { path: `/ingredients/${randomUUID()}` });
  await expect(getButton(page, "Back to my fridge")).toBeVisible();
  await captureScreen(page, "ingredient/gone");

  async function openDetail(name) {
    await page.goto(`/ingredients/${rows.find((row) => row.name === name).id}`);
    await expect(page.getByRole("heading", { name })).toBeVisible();
  }

  await openDetail("Spinach");
  await captureScreen(page, "ingredient/detail");
  await getButton(page, "Used some").click();
  await captureScreen(page, "ingredient/used-some");

  await openDetail("Chicken thighs");
  await captureScreen(page, "ingredient/past-use-by");

  await openDetail(LONG_NAME);
  await captureScreen(page, "ingredient/long-name");

  await openDetail("Semi-skimmed milk");
  await getButton(page, "Freeze").click();
  await captureScreen(page, "ingredient/estimate-offer");
  await getButton(page, "Use estimate").click();
  await captureScreen(page, "ingredient/both-dates");

  await openDetail("Honey");
  await page.context().setOffline(true);
  await captureScreen(page, "ingredient/no-date-offline");
});

test("Ingredient detail of scanned food", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/scan" });
  await submitPhoto(page, "dev/samples/shelf.jpg");
  await getButton(page, "Save 2 items").click();
  await getButton(page, /^Milk, /).click();
  await expect(getButton(page, "Undo")).toBeHidden();
  await captureScreen(page, "ingredient/photo-crop");
  await getButton(page, "Used some").click();
  await captureScreen(page, "ingredient/used-some-litres");
});
