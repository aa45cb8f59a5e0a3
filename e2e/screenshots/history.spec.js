import { subDays } from "date-fns/subDays";

import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addIngredients, getDateInDays } from "../support/ingredients";
import { captureQueryStates } from "../support/queryStates";
import { createNeighbourhood, postListing, reserveListing } from "../support/sharing";

const FOODS = [
  { name: "Cucumber", foodId: "cucumber", category: "produce", quantity: "150", unit: "g" },
  { name: "Butter", foodId: "butter", category: "dairy", quantity: "50", unit: "g" },
  { name: "Carrots", foodId: "carrot", category: "produce", quantity: "500", unit: "g" },
  { name: "Slow-roasted tomato and mascarpone sauce from the local deli", category: "condiment" },
];
// Newest week first.
const WEEKLY_COUNTS = {
  discarded: [1, 2, 3, 3, 5, 6],
  shared: [0, 2, 1],
  used: [4, 20, 20, 20, 20, 17],
};

function buildPastItem(status, daysAgo, index) {
  return {
    ...FOODS[index % FOODS.length],
    status,
    recipeTitle: index % 2 === 1 ? "Mushroom and spinach frittata" : null,
    statusChangedAt: subDays(new Date(), daysAgo).toISOString(),
    purchasedOn: getDateInDays(-daysAgo - 7),
    daysLeft: (status === "discarded" ? -3 : index) - daysAgo,
  };
}

async function giveAwayCarrots(sharer, receiver) {
  const [carrots] = await addIngredients(sharer, [FOODS[2]]);
  const listing = await postListing(sharer, { ingredientId: carrots.id });
  await reserveListing({ sharer, receiver, listing });
  await sharer.api.post(`/listings/${listing.id}/given`);
}

test("history", async ({ createAccount, openApp }) => {
  const createNeighbour = createNeighbourhood(createAccount);
  const account = await createNeighbour("Alex");
  const page = await openApp(account, { path: "/history" });
  await expect(page.getByText("No history yet")).toBeVisible();
  await captureScreen(page, "history/empty");

  await addIngredients(account, [buildPastItem("used", 1, 2)]);
  await page.getByRole("radio", { name: "Shared" }).click();
  await expect(page.getByText("Nothing shared yet")).toBeVisible();
  await captureScreen(page, "history/no-matches");

  await getButton(page, "Show everything").click();
  for (const [status, counts] of Object.entries(WEEKLY_COUNTS)) {
    const items = counts.flatMap((length, weekIndex) =>
      Array.from({ length }, (_, index) => buildPastItem(status, weekIndex * 7, index)),
    );
    await addIngredients(account, items);
  }
  await giveAwayCarrots(account, await createNeighbour("Grace"));
  await expect(page.getByText("500 g · to Grace")).toBeAttached();
  await expect(page.getByText("84% saved")).toBeVisible();
  await captureScreen(page, "history/summary");

  await page.mouse.wheel(0, 560);
  await captureScreen(page, "history/items");

  await getButton(page, /^Slow-roasted/)
    .first()
    .click();
  await captureScreen(page, "history/item-sheet");
});

test("history before its data arrives", async ({ createAccount, openApp, apiUrl }) => {
  await captureQueryStates({ account: await createAccount(), openApp, apiUrl, name: "history" });
});
