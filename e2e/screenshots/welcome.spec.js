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

test("onboarding", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount({ onboarded: false }));
  await expect(page.getByText("Choose your butler")).toBeVisible();
  await captureScreen(page, "welcome/choose-butler");

  await getButton(page, "Continue with Crispin").click();
  await captureScreen(page, "welcome/allow-notifications");
});
