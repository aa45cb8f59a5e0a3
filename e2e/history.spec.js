import { subMinutes } from "date-fns/subMinutes";

import { getButton, getVisibleText } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addIngredients, listIngredients } from "./support/ingredients";

const PAST_ITEMS = [
  { name: "Rice", status: "used" },
  { name: "Eggs", status: "used" },
  { name: "Bread", status: "shared" },
  { name: "Ham", status: "discarded" },
];

test("the share saved counts used and shared food, and no deleted row", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await addIngredients(account, [
    ...PAST_ITEMS,
    { name: "Typo", status: "discarded", deleted: true },
  ]);

  const page = await openApp(account, { path: "/history" });

  await expect(getVisibleText(page, "75% saved")).toBeVisible();
});

test("a filter lists one outcome", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, PAST_ITEMS);
  const page = await openApp(account, { path: "/history" });

  await page.getByRole("radio", { name: "Discarded" }).click();

  await expect(getVisibleText(page, /^(Rice|Eggs|Bread|Ham)$/)).toHaveText(["Ham"]);
});

test("an item that is put back returns to the fridge on every device", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await addIngredients(account, PAST_ITEMS);
  const page = await openApp(account, { path: "/history" });

  await getButton(page, /^Ham,/).click();
  await getButton(page, "Put back").click();

  await expect(getVisibleText(page, "100% saved")).toBeVisible();
  expect(await listIngredients(account)).toMatchObject([{ name: "Ham" }]);
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Ham,.*Fresh/)).toBeVisible();
});

test("scrolling loads older pages", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const items = Array.from({ length: 70 }, (_, index) => ({
    name: `Apple ${index + 1}`,
    status: "used",
    statusChangedAt: subMinutes(new Date(), index).toISOString(),
  }));
  await addIngredients(account, items);
  const page = await openApp(account, { path: "/history" });
  await getButton(page, /^Apple 1,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Apple 70,/)).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});
