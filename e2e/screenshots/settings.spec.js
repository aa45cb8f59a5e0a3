import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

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
  await captureScreen(page, "settings/bottom");

  for (const title of ["Privacy", "Credits"]) {
    await getButton(page, title).click();
    await captureScreen(page, `settings/${title.toLowerCase()}`);
    await getButton(page, "Back").click();
  }
});
