import { getButton } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("rendering error", async ({ createAccount, openApp, apiUrl }) => {
  const page = await openApp(await createAccount(), {
    path: "/household",
    beforeLoad: (newPage) =>
      newPage.route(`${apiUrl}/household`, (route) => route.fulfill({ json: {} })),
  });
  await expect(getButton(page, "Back to my fridge")).toBeVisible();
  await captureScreen(page, "app/crash");
});
