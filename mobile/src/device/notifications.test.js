import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

import {
  getNotificationPermission,
  getPushDevice,
  replaceReminders,
  requestNotificationPermission,
  revokePushToken,
  subscribeToTokenRotation,
} from "./notifications";

const mockChannels = new Map();

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: "none", HIGH: "high" },
  SchedulableTriggerInputTypes: {},
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  deleteNotificationChannelAsync: async (channelId) => mockChannels.delete(channelId),
  getDevicePushTokenAsync: async () => ({ data: "token", type: "android" }),
  getNotificationChannelAsync: async (channelId) => mockChannels.get(channelId),
  getPermissionsAsync: async () => ({ status: "granted" }),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn((channelId, channel) =>
    mockChannels.set(channelId, channel),
  ),
  unregisterForNotificationsAsync: () => Promise.reject(new Error("SERVICE_NOT_AVAILABLE")),
}));

function getLastCallOrder(mockFunction) {
  return mockFunction.mock.invocationCallOrder.at(-1);
}

/** Mirrors the channel selection of expo-notifications' BaseNotificationBuilder. */
function getPushImportance(channelId) {
  const fallbackChannel = mockChannels.get("expo_notifications_fallback_notification_channel");
  return (mockChannels.get(channelId) ?? fallbackChannel)?.importance ?? "high";
}

async function signOutOffline() {
  await getPushDevice();
  await Promise.allSettled([revokePushToken(), replaceReminders([])]);
}

beforeEach(() => mockChannels.clear());

test.each(["alerts", "sharing"])("an offline sign-out hides %s pushes", async (channelId) => {
  await signOutOffline();

  expect(getPushImportance(channelId)).toBe("none");
});

test("the next account's pushes are shown", async () => {
  await signOutOffline();

  await getPushDevice();

  expect(getPushImportance("alerts")).toBe("high");
});

test("a blocked alerts channel counts as denied permission", async () => {
  mockChannels.set("alerts", { importance: "none" });

  expect(await getNotificationPermission()).toBe("denied");
});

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
