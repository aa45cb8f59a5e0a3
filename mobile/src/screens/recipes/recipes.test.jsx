import { fireEvent, screen } from "@testing-library/react-native";
import { buildIngredient, buildShoppingItem } from "@tests/builders/ingredient";
import { buildOverview, buildRecipe } from "@tests/builders/recipe";
import { buildListing } from "@tests/builders/sharing";
import { listSyncedRows } from "@tests/fakes/sync";
import { advanceTime, listRequestBodies, renderApp } from "@tests/renderApp";

const EGGS = buildIngredient({ name: "Eggs", foodId: "egg", quantity: "6", unit: "pcs" });

function renderRecipesTab({ params, ...options } = {}) {
  const route = ["Tabs", { screen: "Recipes", params }];
  return renderApp({ ingredients: [EGGS], route, ...options });
}

async function renderRecipeDetail(options) {
  const app = await renderRecipesTab({ savedRecipes: [buildRecipe({ saved: true })], ...options });
  await app.user.press(await screen.findByLabelText(/^Egg fried rice/));
  return app;
}

function listSuggestRequests(api) {
  return listRequestBodies(api, "post", "/recipes/suggest");
}

test("without usable food, the tab asks for ingredients", async () => {
  await renderRecipesTab({ ingredients: [buildIngredient({ daysLeft: -1 })] });

  expect(screen.getByText("Add ingredients first")).toBeOnTheScreen();
});

test("Suggest sends the state of the switch", async () => {
  const { api, user } = await renderRecipesTab();

  await user.press(screen.getByLabelText("Prioritise expiring"));
  await user.press(screen.getByLabelText("Suggest"));
  await screen.findByText("9 of 10 left today");

  expect(listSuggestRequests(api)).toMatchObject([{ prioritiseExpiring: false }]);
});

test("nothing is suggested from a stock that failed to sync", async () => {
  const { api, user } = await renderRecipesTab();
  api.onPost("/sync").reply(400, { code: "bad_request" });

  await user.press(screen.getByLabelText("Suggest"));
  await screen.findByLabelText("Try again");

  expect(listSuggestRequests(api)).toEqual([]);
});

test("Try again repeats the request ID, and the next suggestion has a new one", async () => {
  const { api, user } = await renderRecipesTab();
  api.onPost("/recipes/suggest").reply(424, { code: "recipe_output_invalid" });
  await user.press(screen.getByLabelText("Suggest"));
  const retryButton = await screen.findByLabelText("Try again");

  api.onPost("/recipes/suggest").reply(200, buildOverview());
  await user.press(retryButton);
  await screen.findByText("Egg fried rice");
  await user.press(screen.getByLabelText("Suggest"));
  await screen.findByText("Egg fried rice");

  const [failedId, ...laterIds] = listSuggestRequests(api).map(({ id }) => id);
  expect(laterIds.map((id) => id === failedId)).toEqual([true, false]);
});

test("a link for an ingredient does not repeat today's suggestion for it", async () => {
  const { api } = await renderRecipesTab({
    params: { ingredientId: EGGS.id },
    recipeOverview: buildOverview({ ingredientId: EGGS.id }),
  });
  await screen.findByText("Egg fried rice");

  expect(listSuggestRequests(api)).toEqual([]);
});

test("a link for expiring food suggests from the whole stock", async () => {
  const { api } = await renderRecipesTab({ params: { isForExpiringFood: true } });
  await screen.findByText("Egg fried rice");

  expect(listSuggestRequests(api)).toMatchObject([
    { prioritiseExpiring: true, ingredientId: null },
  ]);
});

test("fewer than three dishes come with the reason", async () => {
  await renderRecipesTab({ recipeOverview: buildOverview({ shortfallReason: "restrictions" }) });

  expect(await screen.findByText(/suit your diet and allergens/)).toBeOnTheScreen();
});

test("Suggest is disabled at the daily limit", async () => {
  await renderRecipesTab({ recipeOverview: buildOverview({ remainingCount: 0 }) });
  await screen.findByText(/used today’s 10 suggestions/);

  expect(screen.getByLabelText("Suggest")).toBeDisabled();
});

test("a saved recipe warns about an allergen that the user now avoids", async () => {
  await renderRecipeDetail({ profile: { avoidedAllergens: ["eggs"] } });

  expect(screen.getByText("This may contain eggs, which you avoid.")).toBeOnTheScreen();
});

test("a food that the user avoids is not added to the shopping list", async () => {
  const { user } = await renderRecipeDetail({ profile: { avoidedAllergens: ["eggs"] } });

  await user.press(screen.getByLabelText("Add to list"));
  await advanceTime(100);

  expect(listSyncedRows("shoppingItems")).toMatchObject([{ name: "Rice" }]);
});

test("a missing ingredient that is on the shopping list says so", async () => {
  await renderRecipeDetail({ shoppingItems: [buildShoppingItem({ name: "Rice" })] });

  expect(screen.getByText("On your list")).toBeOnTheScreen();
});

test("Mark cooked is prefilled for the chosen servings", async () => {
  const { user } = await renderRecipeDetail();

  await user.press(screen.getByLabelText("Increase Servings"));
  await user.press(screen.getByLabelText("Mark cooked"));

  expect(await screen.findByLabelText("Eggs left")).toHaveDisplayValue("1");
});

test("Mark cooked refuses more than there was", async () => {
  const { user } = await renderRecipeDetail();

  await user.press(screen.getByLabelText("Mark cooked"));
  await user.paste(await screen.findByLabelText("Eggs left"), "7");

  expect(screen.getByText("That’s more than you had.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Update my fridge")).toBeDisabled();
});

test("Mark cooked keeps a typed amount when its sheet is closed", async () => {
  const { user } = await renderRecipeDetail();
  await user.press(screen.getByLabelText("Mark cooked"));
  const input = await screen.findByLabelText("Eggs left");
  await user.paste(input, "2");

  fireEvent(input, "requestClose");
  await advanceTime(1000);
  expect(screen.queryByLabelText("Eggs left")).not.toBeOnTheScreen();
  await user.press(screen.getByLabelText("Mark cooked"));

  expect(await screen.findByLabelText("Eggs left")).toHaveDisplayValue("2");
});

test("used-up food stays off the shopping list when the switch is off", async () => {
  const { user } = await renderRecipeDetail({ ingredients: [{ ...EGGS, quantity: "3" }] });

  await user.press(screen.getByLabelText("Mark cooked"));
  await user.press(await screen.findByLabelText("Add eggs to my shopping list"));
  await user.press(screen.getByLabelText("Update my fridge"));
  await advanceTime(100);

  expect(listSyncedRows("ingredients")).toMatchObject([{ status: "used" }]);
  expect(listSyncedRows("shoppingItems")).toEqual([]);
});

test("Mark cooked asks before it uses up food that is on offer", async () => {
  const { user } = await renderRecipeDetail({
    ingredients: [{ ...EGGS, quantity: "3" }],
    listings: [buildListing({ ingredientId: EGGS.id, title: "Eggs" })],
  });

  await user.press(screen.getByLabelText("Mark cooked"));
  await user.press(await screen.findByLabelText("Update my fridge"));

  expect(await screen.findByText("End the offer of Eggs?")).toBeOnTheScreen();
});

test("a dish that was just cooked offers Cook again", async () => {
  const { user } = await renderRecipeDetail();

  await user.press(screen.getByLabelText("Mark cooked"));
  await user.press(await screen.findByLabelText("Update my fridge"));

  expect(await screen.findByLabelText("Cook again")).toBeOnTheScreen();
});

test("one Undo reverses the amounts and the leftovers of Mark cooked", async () => {
  const { user } = await renderRecipeDetail();
  await user.press(screen.getByLabelText("Mark cooked"));
  await user.press(await screen.findByLabelText("Increase Leftover portions"));
  await user.press(screen.getByLabelText("Update my fridge"));
  await advanceTime(100);
  expect(listSyncedRows("ingredients")).toHaveLength(2);

  await user.press(screen.getByLabelText("Undo"));
  await advanceTime(2000);

  const rows = listSyncedRows("ingredients").filter((row) => !row.deleted);
  expect(rows).toMatchObject([{ name: "Eggs", quantity: "6" }]);
});

test("an allergen that could not be saved is not shown as avoided", async () => {
  const { user } = await renderApp({ route: ["Settings"], isOnline: false });

  await user.press(screen.getByLabelText(/^Allergens to avoid/));
  await user.press(await screen.findByLabelText("Peanuts"));
  await screen.findByText(/Check your connection/);

  expect(screen.getByLabelText("Peanuts")).not.toBeChecked();
});
