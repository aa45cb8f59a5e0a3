import { readFile } from "node:fs/promises";

import { getButton, getVisibleText } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addIngredients } from "./support/ingredients";

async function downloadExport(page, formatName) {
  await getButton(page, "Export my data").click();
  const download = page.waitForEvent("download");
  await getButton(page, formatName).click();
  return readFile(await (await download).path(), "utf8");
}

test("both export files contain the user's food", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Crème fraîche" }]);
  const page = await openApp(account, { path: "/settings" });

  const json = await downloadExport(page, /^Everything/);
  const csv = await downloadExport(page, /^Ingredients/);

  expect(JSON.parse(json).ingredients).toMatchObject([{ name: "Crème fraîche" }]);
  expect(csv).toContain("\r\nCrème fraîche,");
});

test("deleting the account signs out every device", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const otherDevice = await openApp(account);
  await expect(getVisibleText(otherDevice, "Your fridge is empty")).toBeVisible();
  const page = await openApp(account, { path: "/settings" });

  await getButton(page, "Delete my account and data").click();
  await getButton(page.getByRole("dialog"), "Delete my account and data").click();

  await expect(getButton(page, "Send me a code")).toBeVisible();
  await expect(getButton(otherDevice, "Send me a code")).toBeVisible();
});

test("a Google identity signs in to a new account", async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, "Continue with Google").click();

  await expect(page.getByText("Choose your butler")).toBeVisible();
});
