import { randomUUID } from "node:crypto";

import { getButton, getVisibleText } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { addIngredients } from "./support/ingredients";
import { listReminders, presetNotifications } from "./support/notifications";

/** Returns profile fields with which the alert job handles the account now. */
function buildDueProfile() {
  return { alertHour: new Date().getUTCHours() };
}

async function registerPushToken(account) {
  const token = randomUUID();
  await account.api.put("/me/device", { data: { token, platform: "ios" } });
  return token;
}

async function openAppWithPush(openApp, account, path) {
  const pushToken = randomUUID();
  let registration;
  const page = await openApp(account, {
    path,
    async beforeLoad(newPage) {
      registration = newPage.waitForResponse("**/me/device");
      await presetNotifications({ pushToken })(newPage);
    },
  });
  await registration;
  return { page, pushToken };
}

test("acceptance 6: one grouped push arrives, and a second run sends no duplicate", async ({
  createAccount,
  openApp,
  readOutbox,
  runCommand,
}) => {
  const account = await createAccount(buildDueProfile());
  const { pushToken } = await openAppWithPush(openApp, account);
  await addIngredients(account, [
    { name: "Milk", daysLeft: 1 },
    { name: "Eggs", daysLeft: 1 },
  ]);

  await runCommand("send_alerts");
  await runCommand("send_alerts");

  expect(await readOutbox(pushToken)).toMatchObject([
    { title: "Your butler: 2 items expiring soon", body: expect.stringContaining("eggs and milk") },
  ]);
});

test("tapping the push with the app closed opens the three foods it counts", async ({
  createAccount,
  openApp,
  readOutbox,
  runCommand,
}) => {
  const account = await createAccount(buildDueProfile());
  const pushToken = await registerPushToken(account);
  await addIngredients(account, [
    { name: "Spinach", daysLeft: 2 },
    { name: "Milk", daysLeft: 0 },
    { name: "Chicken", daysLeft: -1 },
    { name: "Butter", daysLeft: 0, status: "used" },
    { name: "Rice", daysLeft: 90 },
  ]);
  await runCommand("send_alerts");
  const [push] = await readOutbox(pushToken);

  const page = await openApp(account, {
    beforeLoad: presetNotifications({ tappedNotification: JSON.stringify(push.data) }),
  });

  expect(push.title).toBe("Your butler: 3 items need attention");
  await expect(getVisibleText(page, "3 items need attention")).toBeVisible();
  await expect(getVisibleText(page, /^(Spinach|Milk|Chicken|Butter|Rice)$/)).toHaveText([
    "Chicken",
    "Milk",
    "Spinach",
  ]);
});

test("without push, the inbox fills and Mark all read clears the bell", async ({
  createAccount,
  openApp,
  runCommand,
}) => {
  const account = await createAccount(buildDueProfile());
  await addIngredients(account, [{ name: "Milk", daysLeft: 1 }]);
  await runCommand("send_alerts");
  const page = await openApp(account);

  await getButton(page, "Alerts, 1 unread").click();
  await getButton(page, "Mark all read").click();
  await expect(getButton(page, "Mark all read")).toBeHidden();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Alerts")).toBeVisible();
});

test("a phone without push reschedules when the list changes", async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp(account);
  await expect(getButton(page, "Scan my fridge")).toBeVisible();

  await addIngredients(account, [{ name: "Milk", daysLeft: 5 }]);

  await expect.poll(() => listReminders(page)).toHaveLength(3);
});

test("a shared phone gets no push for the account that signed out", async ({
  createAccount,
  openApp,
  readOutbox,
  runCommand,
}) => {
  const account = await createAccount(buildDueProfile());
  await addIngredients(account, [{ name: "Milk", daysLeft: 1 }]);
  const { page, pushToken } = await openAppWithPush(openApp, account, "/settings");

  const signOut = page.waitForResponse("**/auth/sign-out");
  await getButton(page, "Sign out").click();
  await signOut;
  await runCommand("send_alerts");

  expect(await readOutbox(pushToken)).toEqual([]);
});
