import { getButton } from "./support/actions";
import { expect, generateEmail, test } from "./support/fixtures";

test("a new user signs in with an e-mail code and completes onboarding", async ({
  openApp,
  readOutbox,
}) => {
  const email = generateEmail();
  const page = await openApp(null);

  await page.getByLabel("E-mail").fill(email.toUpperCase());
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  const [message] = await readOutbox(email);
  await page.getByLabel("6-digit code").fill(message.subject.match(/\d{6}/)[0]);
  await getButton(page, "Continue with Crispin").click();
  await getButton(page, "Allow notifications").click();

  await expect(page.getByRole("tab", { name: "Fridge", selected: true })).toBeVisible();
});

test("a revoked session returns to sign-in and says so", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  await account.api.post("/auth/sign-out");

  const page = await openApp(account);

  await expect(page.getByText("Please sign in again.")).toBeVisible();
});
