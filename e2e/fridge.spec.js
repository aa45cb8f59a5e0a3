import { getButton, getVisibleText, openTab } from "./support/actions";
import { test as baseTest, expect } from "./support/fixtures";
import { longPressElement, swipeElement } from "./support/gestures";
import {
  addIngredients,
  getDateInDays,
  listIngredients,
  watchIngredients,
} from "./support/ingredients";

const test = baseTest.extend({
  async openFridge({ createAccount, openApp }, provide) {
    await provide(async (ingredients) => {
      const account = await createAccount();
      await addIngredients(account, ingredients);
      const listChangedRows = await watchIngredients(account);
      return { account, listChangedRows, page: await openApp(account) };
    });
  },
});

test("acceptance check 1: a new account sees the empty fridge and Scan", async ({ openFridge }) => {
  const { page } = await openFridge([]);

  await expect(page.getByText("Your fridge is empty")).toBeVisible();
  await expect(getButton(page, "Scan my fridge")).toBeEnabled();
});

test("acceptance check 4: freezing recalculates an estimated date", async ({ openFridge }) => {
  const { account, page } = await openFridge([
    { name: "Garden greens", category: "produce", dateEstimated: true },
  ]);
  await getButton(page, /^Garden greens/).click();

  await getButton(page, "Freeze").click();

  await expect(getVisibleText(page, "180 days left")).toBeVisible();
  await expect
    .poll(() => listIngredients(account))
    .toMatchObject([{ storage: "freezer", dateValue: getDateInDays(180), dateEstimated: true }]);
});

test.describe("with use-by dates in -1, 0, 2 and 3 days", () => {
  const ingredients = [
    { name: "Chicken", daysLeft: -1 },
    { name: "Ham", daysLeft: 0 },
    { name: "Milk", daysLeft: 2 },
    { name: "Milk", daysLeft: 3 },
  ];

  test("acceptance check 5: each pack has its own row and badge", async ({ openFridge }) => {
    const { page } = await openFridge(ingredients);

    await expect(getButton(page, /^Chicken.*1 day over/)).toContainText("Expired");
    await expect(getButton(page, /^Ham.*Due today/)).toContainText("Today");
    await expect(getButton(page, /^Milk.*2 days left/)).toContainText("Soon");
    await expect(getButton(page, /^Milk.*3 days left/)).toContainText("Fresh");
  });

  test("Expiring soon lists the food due in 0 and 2 days", async ({ openFridge }) => {
    const { page } = await openFridge(ingredients);

    await page.getByRole("radio", { name: "Expiring soon 2" }).click();

    await expect(getButton(page, /, (Expired|Fresh)$/)).toHaveCount(0);
    await expect(getButton(page, /, (Today|Soon)$/)).toHaveCount(2);
  });
});

test.describe("gestures", () => {
  const ingredients = [{ name: "Milk", daysLeft: 1 }, { name: "Tofu" }];

  test("one swipe right uses food up", async ({ openFridge }) => {
    const { page, listChangedRows } = await openFridge(ingredients);

    await swipeElement(getButton(page, /^Milk/), 140);

    await expect.poll(listChangedRows).toMatchObject([{ name: "Milk", status: "used" }]);
  });

  test("a row that Undo restores after a swipe opens on a tap", async ({ openFridge }) => {
    const { page } = await openFridge(ingredients);
    await swipeElement(getButton(page, /^Milk/), 140);

    await getButton(page, "Undo").click();
    await getButton(page, /^Milk/).click();

    await expect(page.getByRole("heading", { name: "Milk" })).toBeVisible();
  });

  test("a swipe left offers Discard", async ({ openFridge }) => {
    const { page, listChangedRows } = await openFridge(ingredients);

    await swipeElement(getButton(page, /^Milk/), -160);
    await getButton(page, "Discard").click();

    await expect.poll(listChangedRows).toMatchObject([{ name: "Milk", status: "discarded" }]);
  });

  test("a swipe left offers Buy again", async ({ openFridge }) => {
    const { page } = await openFridge(ingredients);

    await swipeElement(getButton(page, /^Milk/), -160);
    await getButton(page, "Buy again").click();

    await openTab(page, "Shopping");
    await expect(page.getByRole("checkbox", { name: /^Milk/ })).toBeVisible();
  });

  test("a long press selects rows to use up together", async ({ openFridge }) => {
    const { page, listChangedRows } = await openFridge(ingredients);

    await longPressElement(getButton(page, /^Milk/));
    await page.getByRole("checkbox", { name: /^Tofu/ }).click();
    await getButton(page, "Used up").click();

    await expect.poll(listChangedRows).toMatchObject([{ status: "used" }, { status: "used" }]);
  });

  test("a recycled row does not inherit an open swipe", async ({ openFridge }) => {
    const otherRows = Array.from({ length: 60 }, (_, index) => ({
      name: `Food ${index}`,
      daysLeft: 10 + index,
    }));
    const { page } = await openFridge([...ingredients, ...otherRows]);
    await swipeElement(getButton(page, /^Milk/), -160);
    await getButton(page, "Discard").hover();

    await page.mouse.wheel(0, 2500);

    await expect(getButton(page, /^Milk/)).toHaveCount(0);
    await expect(getButton(page, "Discard")).toHaveCount(0);
  });
});
