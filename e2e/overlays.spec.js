import { getButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("a double tap leaves the sheet that it opens on the screen", async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount());
  const profileButton = getButton(page, "Profile");
  await expect(profileButton).toBeVisible();
  // With timers paused, a slow machine cannot separate the two taps.
  await page.clock.pauseAt(Date.now() + 60_000);

  await profileButton.click();
  await profileButton.click({ force: true });

  await page.clock.resume();
  await expect(getButton(page, /^Settings/)).toBeInViewport();
});
