import { randomUUID } from "node:crypto";

import { getButton, getVisibleText } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addIngredients, getFoodRow } from "../support/ingredients";
import { captureQueryStates } from "../support/queryStates";
import { BASIC_STOCK, getRecipeCards, openRecipesTab } from "../support/recipes";

test.use({ models: "builtIn" });

const STOCK = [
  { name: "Eggs", foodId: "egg", category: "eggs", quantity: "4" },
  {
    name: "Spinach",
    foodId: "spinach",
    category: "produce",
    quantity: "200",
    unit: "g",
    daysLeft: 2,
  },
  { name: "Mushrooms", foodId: "mushroom", category: "produce", unit: "pack", daysLeft: 1 },
  { name: "Milk", foodId: "milk", category: "dairy", quantity: "500", unit: "ml", daysLeft: 0 },
  { name: "Milk", foodId: "milk", category: "dairy", unit: "l", daysLeft: 6 },
  ...BASIC_STOCK.slice(1),
];
const LONG_NAME = "Hand-piped Madagascan vanilla meringue nests from the market";

async function saveSuggestions(account, suggestionCount) {
  for (let index = 0; index < suggestionCount; index += 1) {
    const response = await account.api.post("/recipes/suggest", { data: { id: randomUUID() } });
    const [recipe] = (await response.json()).recipes;
    await account.api.put(`/recipes/${recipe.id}/saved`, { data: { saved: true } });
  }
}

test("suggesting and cooking", async ({ createAccount, openApp }) => {
  const page = await openRecipesTab(openApp, await createAccount(), STOCK);
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await captureScreen(page, "recipes/first-visit");

  await getButton(page, "Suggest").click();
  await expect(getRecipeCards(page)).toHaveCount(3);
  await captureScreen(page, "recipes/suggestions");

  await getRecipeCards(page).first().click();
  await captureScreen(page, "recipes/detail");
  await page.getByText(/^May contain/).scrollIntoViewIfNeeded();
  await captureScreen(page, "recipes/detail-method");

  await getButton(page, "Mark cooked").click();
  await captureScreen(page, "recipes/mark-cooked");
  await page.getByRole("textbox", { name: "Spinach left" }).fill("900");
  await captureScreen(page, "recipes/mark-cooked-error");
});

test("failure and loading", async ({ createAccount, openApp }) => {
  const page = await openRecipesTab(openApp, await createAccount(), STOCK);
  await page.route("**/recipes/suggest", (route) =>
    route.fulfill({ status: 424, json: { code: "recipe_output_invalid" } }),
  );
  await getButton(page, "Suggest").click();
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "recipes/failure");

  await page.route("**/recipes/suggest", () => {});
  await getButton(page, "Try again").click();
  await captureScreen(page, "recipes/loading");
});

test("limit, offline and saved", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, STOCK);
  await saveSuggestions(account, 10);
  const page = await openApp(account, { path: "/recipes" });
  await expect(getButton(page, "See all 10")).toBeVisible();
  await captureScreen(page, "recipes/limit");

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Suggestions need a connection/)).toBeVisible();
  await captureScreen(page, "recipes/offline");

  await getButton(page, "See all 10").click();
  await captureScreen(page, "recipes/saved/list");
});

test("one ingredient with a long name", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, [
    { name: LONG_NAME, foodId: "meringue", dateKind: "best_before", daysLeft: -2 },
    { name: "Raspberries", foodId: "raspberry", quantity: "80", unit: "g", storage: "freezer" },
  ]);
  const page = await openApp(account);
  await getFoodRow(page, LONG_NAME).click();
  await getButton(page, "Recipes").click();
  await expect(page.getByText("Only one dish this time")).toBeVisible();
  await captureScreen(page, "recipes/shortfall");

  await getRecipeCards(page).click();
  await captureScreen(page, "recipes/detail-warnings");
  await getButton(page, "Mark cooked").click();
  await captureScreen(page, "recipes/mark-cooked-long-name");
  await getButton(page, "Update my fridge").click();
  await expect(getButton(page, "Cook again")).toBeVisible();
  await captureScreen(page, "recipes/detail-cooked");
});

test("empty", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount(), { path: "/recipes" });
  await expect(page.getByText("Add ingredients first")).toBeVisible();
  await captureScreen(page, "recipes/empty");

  await page.goto("/recipes/saved");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await captureScreen(page, "recipes/saved/empty");
});

test("saved recipes before they arrive", async ({ createAccount, openApp, apiUrl }) => {
  const account = await createAccount();
  await captureQueryStates({ account, openApp, apiUrl, name: "recipes/saved" });
});

test("a saved recipe with an avoided allergen", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addIngredients(account, STOCK);
  await saveSuggestions(account, 1);
  await account.api.patch("/me", { data: { avoidedAllergens: ["eggs"] } });
  const page = await openApp(account, { path: "/recipes/saved" });
  await getButton(page, /May not suit your diet/).click();
  await captureScreen(page, "recipes/detail-conflict");
});

test("allergens", async ({ createAccount, openApp }) => {
  const account = await createAccount({ avoidedAllergens: ["peanuts", "tree_nuts"] });
  const page = await openApp(account, { path: "/settings" });
  await getButton(page, /^Allergens to avoid/).click();
  await captureScreen(page, "recipes/allergens");
});
