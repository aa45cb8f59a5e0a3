import { screen } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { ALEX, buildListing } from "@tests/builders/sharing";
import { listRequestBodies, pressButton, renderApp } from "@tests/renderApp";

const OWN_LISTING = buildListing({ sharer: ALEX });

async function pressUsedUp() {
  const milk = buildIngredient();
  const { api } = await renderApp({
    ingredients: [milk],
    listings: [{ ...OWN_LISTING, ingredientId: milk.id }],
    route: ["IngredientDetail", { ingredientId: milk.id }],
  });
  await pressButton("Used up");
  return () => listRequestBodies(api, "post", "/sync").flatMap((body) => body.changes);
}

test("its fridge row says that it is offered", async () => {
  const milk = buildIngredient();

  await renderApp({ ingredients: [milk], listings: [{ ...OWN_LISTING, ingredientId: milk.id }] });

  expect(await screen.findByText("Offered")).toBeOnTheScreen();
});

test("Not now keeps the food", async () => {
  const listChanges = await pressUsedUp();

  await pressButton("Not now");

  expect(listChanges()).toEqual([]);
});

test("End the offer uses it up", async () => {
  const listChanges = await pressUsedUp();

  await pressButton("End the offer");

  expect(listChanges()).toMatchObject([{ fields: { status: "used" } }]);
});
