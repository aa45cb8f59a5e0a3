import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, generateEmail, test } from "../support/fixtures";

test("sign-in", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel("E-mail").fill(generateEmail());
  await captureScreen(page, "welcome/sign-in");

  await page.context().setOffline(true);
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "welcome/sign-in-offline");

  await page.context().setOffline(false);
  await getButton(page, "Send me a code").click();
  await page.getByLabel("6-digit code").fill("4827");
  await captureScreen(page, "welcome/code-entry");

  await page.getByLabel("6-digit code").fill("482719");
  await expect(page.getByText("Try again")).toBeVisible();
  await captureScreen(page, "welcome/code-entry-error");
});

test("sign-in with a long or malformed address", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel("E-mail").fill("alex@");
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Enter an e-mail address")).toBeVisible();
  await captureScreen(page, "welcome/sign-in-error");

  await page.getByLabel("E-mail").fill(`wolfgang.maximiliano.featherstonehaugh.${generateEmail()}`);
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, "welcome/code-entry-offline");
});

test("sign-in after a deletion", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await account.api.delete("/me");
  const page = await openApp(account);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "welcome/sign-in-account-deleted");
});

test("onboarding", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount({ onboarded: false }));
  await expect(page.getByText("Choose your butler")).toBeVisible();
  await captureScreen(page, "welcome/choose-butler");

  await getButton(page, "Continue with Crispin").click();
  await captureScreen(page, "welcome/allow-notifications");
});
