import { getButton, getVisibleText } from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { addIngredients } from "../support/ingredients";
import { presetNotifications } from "../support/notifications";
import { captureQueryStates } from "../support/queryStates";

const CHICKEN = { name: "Chicken thighs", foodId: "chicken", category: "meat", daysLeft: -2 };
const EXPIRING_FOODS = [
  { name: "Milk", foodId: "milk", category: "dairy", daysLeft: 0 },
  { name: "Spinach", foodId: "spinach", category: "produce", daysLeft: 1 },
  { name: "Oat biscuits", category: "dry", dateKind: "best_before", daysLeft: -2 },
  { name: "Slow-roasted tomato and mascarpone sauce from the local deli", daysLeft: 1 },
];

test("summary card and inbox", async ({ createAccount, openApp, runCommand }) => {
  const account = await createAccount();
  await addIngredients(account, [{ name: "Rice", category: "dry", daysLeft: 90 }]);
  const page = await openApp(account);
  await expect(page.getByText("Nothing expiring soon")).toBeVisible();
  await captureScreen(page, "alerts/summary-fresh");

  await addIngredients(account, [CHICKEN]);
  await expect(page.getByText("1 item past its date")).toBeVisible();
  await captureScreen(page, "alerts/summary-past-date");

  await addIngredients(account, EXPIRING_FOODS);
  const script = `from dev.seed.alerts import *; create_past_digests(User.objects.get(id="${account.profile.id}"))`;
  await runCommand("shell", "--command", script);
  await page.reload();
  await expect(getButton(page, "Alerts, 2 unread")).toBeVisible();
  await captureScreen(page, "alerts/summary-expiring");

  await getButton(page, "Alerts, 2 unread").click();
  await expect(page.getByText("Yesterday")).toBeVisible();
  await captureScreen(page, "alerts/inbox");

  await page.context().setOffline(true);
  await captureScreen(page, "alerts/inbox-saved-offline");
});

test("tapped notification", async ({ createAccount, openApp }) => {
  const account = await createAccount({ butlerId: "butler4" });
  const rows = await addIngredients(account, [CHICKEN, ...EXPIRING_FOODS]);
  const openDigest = (ingredientIds) => {
    const tappedNotification = JSON.stringify({ route: "Digest", params: { ingredientIds } });
    return openApp(account, { beforeLoad: presetNotifications({ tappedNotification }) });
  };

  const page = await openDigest(rows.map((row) => row.id));
  await expect(getVisibleText(page, "5 items need attention")).toBeVisible();
  await captureScreen(page, "alerts/digest");

  const settledPage = await openDigest([]);
  await expect(settledPage.getByText("All dealt with")).toBeVisible();
  await captureScreen(settledPage, "alerts/digest-nothing-due");
});

test("inbox without alerts", async ({ createAccount, openApp }) => {
  const account = await createAccount();
  const beforeLoad = presetNotifications({ notificationPermission: "denied" });
  const page = await openApp(account, { path: "/alerts", beforeLoad });
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await captureScreen(page, "alerts/empty-denied");
});

test("inbox before its data arrives", async ({ createAccount, openApp, apiUrl }) => {
  await captureQueryStates({ account: await createAccount(), openApp, apiUrl, name: "alerts" });
});
