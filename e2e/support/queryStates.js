import { getVisibleText } from "./actions";
import { captureScreen } from "./captureScreen";
import { expect } from "./fixtures";

/** Captures the loading, error and offline states of a screen whose path and API route are `name`. */
export async function captureQueryStates({ account, openApp, apiUrl, name }) {
  const routeUrl = `${apiUrl}/${name}`;
  const page = await openApp(account, {
    path: `/${name}`,
    beforeLoad: (newPage) => newPage.route(routeUrl, () => {}),
  });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, `${name}/loading`);

  await page.route(routeUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getVisibleText(page, "That didn’t work")).toBeVisible();
  await captureScreen(page, `${name}/error`);

  await page.context().setOffline(true);
  await captureScreen(page, `${name}/offline`);
}
