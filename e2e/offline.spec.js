import { getButton, getVisibleText } from "./support/actions";
import { expect, test } from "./support/fixtures";
import {
  addFoodManually,
  addIngredients,
  getFoodRow,
  listIngredients,
} from "./support/ingredients";

const HOUR_MS = 3_600_000;
// Far below the API client's timeout, so a screen that waits for a request fails the test.
const STARTUP_TIMEOUT_MS = 8000;

/** Unlike `setOffline`, this lets the app itself reload. Resolves to a function that reconnects. */
async function blockApi(page, apiUrl) {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  return () => page.unroute(`${apiUrl}/**`);
}

async function signIn(page, account, readOutbox) {
  await page.getByLabel("E-mail").fill(account.profile.email);
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  const [message] = await readOutbox(account.profile.email);
  await page.getByLabel("6-digit code").fill(message.subject.match(/\d{6}/)[0]);
}

function expectServerNames(account, expectedNames) {
  const listNames = async () => (await listIngredients(account)).map((row) => row.name);
  return expect.poll(listNames).toEqual(expectedNames);
}

test("acceptance check 7: food added offline shows at once, and later on a second device", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const [page, secondPage] = await Promise.all([openApp(account), openApp(account)]);
  await expect(page.getByText("Your fridge is empty")).toBeVisible();
  await page.context().setOffline(true);

  await addFoodManually(page, "Tofu");

  await expect(getFoodRow(page, "Tofu")).toContainText("Not synced");
  await expect(getVisibleText(page, "1 change will sync later")).toBeVisible();
  await page.context().setOffline(false);
  await expect(getFoodRow(secondPage, "Tofu")).toBeVisible();
  await expect(getFoodRow(page, "Tofu")).not.toContainText("Not synced");
});

test("offline edits survive a kill and 48 hours", async ({ createAccount, openApp, apiUrl }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Milk" }]);
  const page = await openApp(account);
  await getFoodRow(page, "Milk").click();
  const reconnect = await blockApi(page, apiUrl);
  await getButton(page, "Used up").click();
  await addFoodManually(page, "Tofu");

  await page.clock.setSystemTime(Date.now() + 48 * HOUR_MS);
  await page.reload();
  await expect(getVisibleText(page, "2 changes will sync later")).toBeVisible();
  await reconnect();

  await expectServerNames(account, ["Tofu"]);
});

test("the list opens and stays editable while every request hangs", async ({
  createAccount,
  openApp,
  apiUrl,
}) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Milk" }]);
  const page = await openApp(account);
  await expect(getFoodRow(page, "Milk")).toBeVisible();
  await page.route(`${apiUrl}/**`, () => {});

  await page.reload();

  await expect(getFoodRow(page, "Milk")).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
  await addFoodManually(page, "Tofu");
  await expect(getFoodRow(page, "Tofu")).toContainText("Not synced");
});

for (const [failure, failRefresh] of [
  ["is lost", (route) => route.fetch().then(() => route.abort())],
  ["is a 503", (route) => route.fulfill({ status: 503 })],
]) {
  test(`the session and the queue stay when the refresh response ${failure}`, async ({
    createAccount,
    openApp,
  }) => {
    const account = await createAccount();
    const page = await openApp(
      { ...account, tokens: { ...account.tokens, accessToken: "expired" } },
      { beforeLoad: (newPage) => newPage.route("**/auth/refresh", failRefresh) },
    );
    await addFoodManually(page, "Tofu");
    await expect(getFoodRow(page, "Tofu")).toContainText("Not synced");

    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.reload();

    await expectServerNames(account, ["Tofu"]);
  });
}

test("a queue waits for its account while another account uses the phone", async ({
  createAccount,
  openApp,
  apiUrl,
  readOutbox,
}) => {
  const [account, otherAccount] = [await createAccount(), await createAccount()];
  await addIngredients(account, [{ name: "Milk" }]);
  const page = await openApp(account);
  await expect(getFoodRow(page, "Milk")).toBeVisible();
  const reconnect = await blockApi(page, apiUrl);
  await addFoodManually(page, "Tofu");
  await account.api.post("/auth/sign-out");
  await reconnect();
  await page.reload();

  await signIn(page, otherAccount, readOutbox);
  await expect(page.getByText("Your fridge is empty")).toBeVisible();
  await page.goto("/settings");
  await getButton(page, "Sign out").click();
  await signIn(page, account, readOutbox);
  await expect(page.getByLabel("6-digit code")).toBeHidden();
  await page.goto("/");

  await expect(getFoodRow(page, "Tofu")).not.toContainText("Not synced");
  await expectServerNames(otherAccount, []);
});
