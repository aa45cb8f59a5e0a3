import { getButton, getVisibleText, openTab } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  addIngredients,
  listIngredients,
  listShoppingItems,
  watchIngredients,
} from "./support/ingredients";
import { BASIC_STOCK, getRecipeCards, openRecipesTab } from "./support/recipes";

test.use({ models: "builtIn" });

async function openSuggestedRecipe(page, title) {
  await getButton(page, "Suggest").click();
  await getRecipeCards(page).filter({ hasText: title }).click();
}

async function listAmounts(account) {
  const rows = await listIngredients(account);
  return rows.map(({ name, quantity }) => `${name} ${Number(quantity)}`).sort();
}

async function listShoppingNames(account) {
  return (await listShoppingItems(account)).map((item) => item.name);
}

test("acceptance 8: three recipes use owned food, and eggs cooked to 0 are used up", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openRecipesTab(openApp, account, BASIC_STOCK);
  const listChangedIngredients = await watchIngredients(account);

  await getButton(page, "Suggest").click();
  await expect(getRecipeCards(page)).toHaveCount(3);
  for (const card of await getRecipeCards(page).all()) {
    await expect(card).toHaveAccessibleName(/ min\. (Eggs|Rice|Onions)/);
  }

  await getRecipeCards(page).filter({ hasText: "Egg fried rice" }).click();
  await getButton(page, "Mark cooked").click();
  await page.getByRole("textbox", { name: "Eggs left" }).fill("0");
  await getButton(page, "Update my fridge").click();

  await expect
    .poll(listChangedIngredients)
    .toContainEqual(expect.objectContaining({ name: "Eggs", status: "used" }));
  expect(await listShoppingNames(account)).toEqual(["Eggs"]);
});

test("Mark cooked subtracts the recipe's amounts and adds the leftovers", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openRecipesTab(openApp, account, BASIC_STOCK);
  await openSuggestedRecipe(page, "Egg fried rice");

  await getButton(page, "Mark cooked").click();
  await getButton(page, "Increase Leftover portions").click();
  await getButton(page, "Update my fridge").click();
  await expect
    .poll(() => listAmounts(account))
    .toEqual(["Egg fried rice (leftovers) 1", "Eggs 3", "Onion 1", "Rice 0.85"]);
});

test("History names the recipe that used a food up", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const page = await openRecipesTab(openApp, account, BASIC_STOCK);
  await openSuggestedRecipe(page, "Egg fried rice");
  await getButton(page, "Mark cooked").click();
  await page.getByRole("textbox", { name: "Eggs left" }).fill("0");
  await getButton(page, "Update my fridge").click();
  await expect.poll(() => listIngredients(account)).toHaveLength(2);

  await page.goto("/history");

  await expect(getVisibleText(page, "6 pcs · Egg fried rice")).toBeVisible();
});

test("missing ingredients go on the shopping list", async ({ createAccount, openApp }) => {
  const page = await openRecipesTab(openApp, await createAccount(), BASIC_STOCK.slice(0, 2));
  await openSuggestedRecipe(page, "Egg fried rice");

  await getButton(page, "Add to list").click();
  await getButton(page, "Back").click();
  await openTab(page, "Shopping");

  await expect(page.getByRole("checkbox", { name: /^Spring onions/ })).toBeVisible();
});

test("a saved recipe is readable after an offline restart, and Suggest is disabled", async ({
  apiUrl,
  createAccount,
  openApp,
}) => {
  const page = await openRecipesTab(openApp, await createAccount(), BASIC_STOCK);
  await openSuggestedRecipe(page, "Egg fried rice");
  await getButton(page, "Save").click();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"saved":true'));

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.goto("/recipes");
  await expect(getButton(page, "Suggest")).toBeDisabled();
  await getButton(page, /^Egg fried rice, 25 min · You have everything/).click();

  await expect(getVisibleText(page, /^Boil the rice/)).toBeVisible();
});

test("an ingredient leads to recipes that use it", async ({ createAccount, openApp }) => {
  const leeks = { name: "Leeks", foodId: "leek", category: "produce", quantity: "2" };
  const page = await openRecipesTab(openApp, await createAccount(), [...BASIC_STOCK, leeks]);

  await openTab(page, "Fridge");
  await getButton(page, /^Leeks/).click();
  await getButton(page, "Recipes").click();

  await expect(getRecipeCards(page)).toContainText([/leeks/i, /leeks/i, /leeks/i]);
});

test("an allergen chosen in Settings is left out of suggestions", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await addIngredients(account, BASIC_STOCK);
  const page = await openApp(account, { path: "/settings" });
  await getButton(page, /^Allergens to avoid/).click();
  await page.getByRole("checkbox", { name: "Eggs" }).click();
  await expect
    .poll(async () => (await account.api.get("/me")).json())
    .toMatchObject({ avoidedAllergens: ["eggs"] });

  await page.goto("/recipes");
  await getButton(page, "Suggest").click();

  await expect(getRecipeCards(page).filter({ hasNotText: /egg/i })).toHaveCount(3);
});
