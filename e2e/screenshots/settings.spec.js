import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addFoodManually } from "../support/ingredients";
import { presetNotifications } from "../support/notifications";

const OVERLAY_BUTTONS = {
  "alert-hour": /^Daily alert/,
  appearance: /^Appearance/,
  "display-name": /^Display name/,
  export: "Export my data",
  "delete-account": "Delete my account and data",
};

test("settings", async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount());
  await getButton(page, "Profile").click();
  await captureScreen(page, "settings/profile-menu");

  await getButton(page, /^Settings/).click();
  await captureScreen(page, "settings/top");

  for (const [name, buttonName] of Object.entries(OVERLAY_BUTTONS)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `settings/${name}`);
    await page.keyboard.press("Escape");
  }
  await getButton(page, "Delete my account and data").blur();
  await captureScreen(page, "settings/bottom", page.getByText("Signed in as"));

  for (const title of ["Privacy", "Credits"]) {
    await getButton(page, title).click();
    await captureScreen(page, `settings/${title.toLowerCase()}`);
    await getButton(page, "Back").click();
  }
});

test("settings offline, with notifications denied", async ({ createAccount, openApp }) => {
  const account = await createAccount({ displayName: "Wolfgang Maximiliano", leadDays: 0 });
  const beforeLoad = presetNotifications({ notificationPermission: "denied" });
  const page = await openApp(account, { beforeLoad });
  await expect(page.getByText("Your fridge is empty")).toBeVisible();
  await page.context().setOffline(true);
  await addFoodManually(page, "Tofu");
  await getButton(page, "Profile").click();
  await getButton(page, /^Settings/).click();
  await captureScreen(page, "settings/offline-denied");

  await getButton(page, "Sign out").click();
  await captureScreen(page, "settings/sign-out-unsynced");
});
