import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

import {
  getPushDevice,
  replaceReminders,
  requestNotificationPermission,
  subscribeToTokenRotation,
} from "./notifications";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

function getLastCallOrder(mockFunction) {
  return mockFunction.mock.invocationCallOrder.at(-1);
}

test("Android's channels exist before the permission prompt", async () => {
  await requestNotificationPermission();

  expect(getLastCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getLastCallOrder(Notifications.requestPermissionsAsync),
  );
});

test("Expo Go has no push token", async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  expect(await getPushDevice()).toBeNull();
});

test("only a changed token counts as a rotation", () => {
  const listener = jest.fn();
  subscribeToTokenRotation(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  ["first", "first", "second", "second"].forEach((data) => emitToken({ data }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("cancelling waits for reminders that are still being scheduled", async () => {
  replaceReminders([{ title: "First" }, { title: "Second" }]);

  await replaceReminders([]);

  expect(getLastCallOrder(Notifications.scheduleNotificationAsync)).toBeLessThan(
    getLastCallOrder(Notifications.cancelAllScheduledNotificationsAsync),
  );
});
