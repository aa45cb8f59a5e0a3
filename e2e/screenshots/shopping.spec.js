import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addIngredients, addShoppingItems } from "../support/ingredients";

const LONG_NAME = "Unsweetened organic barista oat milk from the corner grocery";

test("Shopping tab", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const finished = { status: "used", statusChangedAt: new Date().toISOString() };
  await addIngredients(account, [
    { name: "Eggs", foodId: "egg", category: "eggs", quantity: "2" },
    { name: "Butter", foodId: "butter", category: "dairy", ...finished },
    { name: "Carrots", foodId: "carrot", category: "produce", ...finished },
    { name: "Strawberries", foodId: "strawberry", category: "produce", ...finished },
  ]);
  const page = await openApp(account, { path: "/shopping" });
  await expect(page.getByText("Nothing to buy")).toBeVisible();
  await captureScreen(page, "shopping/empty");

  await addShoppingItems(account, [
    { name: "Feta", foodId: "feta", category: "dairy", note: "For the frittata" },
  ]);
  const input = page.getByLabel("Add an item");
  await input.fill(`6 free-range eggs, 2 avocados, garlic, bagels, ${LONG_NAME}`);
  await input.press("Enter");
  await page.getByRole("checkbox", { name: "Garlic" }).click();
  await page.getByRole("checkbox", { name: "Bagels" }).click();
  await expect(getButton(page, "Undo")).toBeHidden();
  await captureScreen(page, "shopping/list");

  await input.fill("2 tom");
  await captureScreen(page, "shopping/suggestions");

  await page.context().setOffline(true);
  await getButton(page, /^Suggestion: /)
    .first()
    .click();
  await input.fill("1,000 g flour");
  await input.press("Enter");
  await captureScreen(page, "shopping/offline-with-error");

  await getButton(page, /^Edit Feta/).click();
  await captureScreen(page, "shopping/edit-sheet");
});

test("Shopping tab before the first sync", async ({ createAccount, openApp, apiUrl }) => {
  const page = await openApp(await createAccount(), {
    path: "/shopping",
    beforeLoad: (newPage) => newPage.route(`${apiUrl}/sync`, () => {}),
  });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "shopping/loading");

  await page.route(`${apiUrl}/sync`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "shopping/error");
});
