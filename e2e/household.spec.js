import { getButton, getVisibleText, openTab } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addMember } from "./support/household";
import {
  addFoodManually,
  addIngredients,
  addShoppingItems,
  getFoodRow,
} from "./support/ingredients";

async function createAlexAndSam(createAccount) {
  const [alex, sam] = [await createAccount(), await createAccount({ displayName: "Sam" })];
  await addIngredients(alex, [{ name: "Milk" }]);
  await addIngredients(sam, [{ name: "Tofu" }]);
  return { alex, sam };
}

/** Opens the Household screen for the owner, Alex, and the Fridge tab for Sam. */
async function openSharedHousehold(createAccount, openApp) {
  const { alex, sam } = await createAlexAndSam(createAccount);
  await addMember(alex, sam);
  const [alexPage, samPage] = await Promise.all([
    openApp(alex, { path: "/household" }),
    openApp(sam),
  ]);
  await expect(getFoodRow(samPage, "Milk")).toBeVisible();
  return { alexPage, samPage };
}

async function openHousehold(page) {
  await getButton(page, "Profile").click();
  await getButton(page, /^Household/).click();
}

test("a user joins with a code, and both then share food and the shopping list live", async ({
  createAccount,
  openApp,
}) => {
  const { alex, sam } = await createAlexAndSam(createAccount);
  await addShoppingItems(sam, [{ name: "Lemons" }]);
  const [alexPage, samPage] = await Promise.all([openApp(alex), openApp(sam)]);
  await openHousehold(alexPage);
  await getButton(alexPage, "Get an invite code").click();
  const code = await alexPage.getByText(/^\w{4}-\w{4}$/).textContent();

  await openHousehold(samPage);
  await getButton(samPage, "Join another household").click();
  await samPage
    .getByRole("textbox", { name: "Invite code" })
    .fill(code.toLowerCase().replace("-", " "));
  await getButton(samPage, "Join").click();

  for (const page of [alexPage, samPage]) {
    await expect(page.getByText("One fridge, two cooks")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(getFoodRow(page, "Milk")).toBeVisible();
    await expect(getFoodRow(page, "Tofu")).toBeVisible();
  }
  await addFoodManually(alexPage, "Spinach");
  await expect(getFoodRow(samPage, "Spinach")).toBeVisible();
  await openTab(alexPage, "Shopping");
  await expect(getVisibleText(alexPage, "Lemons")).toBeVisible();
});

test("a removed member's phone drops the others' food at once and says why", async ({
  createAccount,
  openApp,
}) => {
  const { alexPage, samPage } = await openSharedHousehold(createAccount, openApp);

  await getButton(alexPage, "Remove Sam").click();
  await getButton(alexPage.getByRole("dialog"), "Remove Sam").click();

  await expect(samPage.getByText("You were removed from the household")).toBeVisible();
  await expect(getFoodRow(samPage, "Milk")).toBeHidden();
  await expect(getFoodRow(samPage, "Tofu")).toBeVisible();
  await expect(alexPage.getByText("A fridge to yourself")).toBeVisible();
});

test("an owner leaves with their own food, and ownership passes on", async ({
  createAccount,
  openApp,
}) => {
  const { alexPage, samPage } = await openSharedHousehold(createAccount, openApp);

  await getButton(alexPage, "Leave household").click();
  await alexPage.getByRole("switch", { name: "Take the food I added" }).click();
  await getButton(alexPage, "Leave").click();

  await expect(getVisibleText(alexPage, "You’ve left the household")).toBeVisible();
  await getButton(alexPage, "Back").click();
  await expect(getFoodRow(alexPage, "Milk")).toBeVisible();
  await expect(getFoodRow(samPage, "Milk")).toBeHidden();
  await openHousehold(samPage);
  await expect(samPage.getByText("Owner")).toBeVisible();
});
