import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addMember } from "../support/household";
import { captureQueryStates } from "../support/queryStates";

const OTHER_NAMES = ["Wolfgang Maximiliano", "Priya", "Noor", "José", "Zoë", "Kit", "Olu"];

test("household", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const page = await openApp(account, { path: "/household" });
  await expect(page.getByText("A fridge to yourself")).toBeVisible();
  await captureScreen(page, "household/alone");

  await getButton(page, "Join another household").click();
  const codeField = page.getByRole("textbox", { name: "Invite code" });
  await expect(codeField).toBeFocused();
  await codeField.fill("K7QM-42XD");
  await getButton(page, "Join").click();
  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await captureScreen(page, "household/join-wrong-code");

  await addMember(account, await createAccount({ displayName: "Sam" }));
  await page.reload();
  await expect(page.getByText("One fridge, two cooks")).toBeVisible();
  await captureScreen(page, "household/shared");

  await getButton(page, "Leave household").click();
  await captureScreen(page, "household/leave");
  await getButton(page, "Stay").click();

  await getButton(page, "Remove Sam").click();
  await captureScreen(page, "household/remove");
  await getButton(page, "Cancel").click();

  await page.reload();
  await expect(page.getByText("One fridge, two cooks")).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, "household/saved-offline");
});

test("full household", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  for (const displayName of OTHER_NAMES) {
    await addMember(account, await createAccount({ displayName }));
  }
  const page = await openApp(account, { path: "/household" });
  await getButton(page, "Leave household").scrollIntoViewIfNeeded();
  await captureScreen(page, "household/full");
});

test("household without data", async ({ createAccount, openApp, apiUrl }) => {
  await captureQueryStates({ account: await createAccount(), openApp, apiUrl, name: "household" });
});
