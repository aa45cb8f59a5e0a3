import { getButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addShoppingItems } from "./support/ingredients";

const ROW_MOVE_DURATION_MS = 250;

async function tapTwice(locator) {
  const page = locator.page();
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const tapCenter = () => page.mouse.click(x + width / 2, y + height / 2);
  // With timers paused, a slow machine cannot separate the two taps.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapCenter();
  await page.waitForTimeout(ROW_MOVE_DURATION_MS);
  await tapCenter();
  await page.clock.resume();
}

test("a double tap leaves the sheet that it opens on the screen", async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount());

  await tapTwice(getButton(page, "Profile"));

  await expect(getButton(page, /^Settings/)).toBeInViewport();
});

test("a double tap checks one shopping item", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await addShoppingItems(account, [{ name: "Bagels" }, { name: "Garlic" }]);
  const page = await openApp(account, { path: "/shopping" });

  await tapTwice(page.getByRole("checkbox", { name: "Bagels" }));

  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(1);
});

test("a double tap on Continue does not skip the notification step", async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount({ onboarded: false }));

  await tapTwice(getButton(page, "Continue with Crispin"));

  await expect(getButton(page, "Not now")).toBeEnabled();
});
