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

for (const [formatName, expectedText] of [
  ["Data only", '"name": "Crème fraîche"'],
  ["Ingredients", "\r\nCrème fraîche,"],
  ["Everything", "crispin-data.json"],
]) {
  test(`the export "${formatName}" is downloaded`, async ({ createAccount, openApp }) => {
    const account = await createAccount();
    await addIngredients(account, [{ name: "Crème fraîche" }]);
    const page = await openApp(account, { path: "/settings" });

    expect(await downloadExport(page, new RegExp(`^${formatName}`))).toContain(expectedText);
  });
}

test("deleting the account signs out every device", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const otherDevice = await openApp(account);
  await expect(getVisibleText(otherDevice, "Your fridge is empty")).toBeVisible();
  const page = await openApp(account, { path: "/settings" });

  await getButton(page, "Delete my account and data").click();
  await getButton(page.getByRole("dialog"), "Delete my account and data").click();

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(otherDevice.getByText("Your account has been deleted.")).toBeVisible();
});

test("a Google identity signs in to a new account", async ({ openApp }) => {
  const page = await openApp(null);

  await getButton(page, "Continue with Google").click();

  await expect(page.getByText("Choose your butler")).toBeVisible();
});
