import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { translate } from "@/constants/i18n";

// The server names the same channels in its pushes.
const ALERTS_CHANNEL_ID = "alerts";
const CHANNEL_IDS = [ALERTS_CHANNEL_ID, "sharing"];
// expo-notifications posts to this channel if the one that a push names does not exist.
const FALLBACK_CHANNEL_ID = "expo_notifications_fallback_notification_channel";

let lastUpdate = Promise.resolve();

/** @returns {Promise<"granted" | "undetermined" | "denied">} "undetermined" allows a prompt. */
export async function getNotificationPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") {
    return (await isAlertsChannelBlocked()) ? "denied" : "granted";
  }
  // Android 13 reports "denied" before the first prompt too.
  return canAskAgain ? "undetermined" : "denied";
}

export async function requestNotificationPermission() {
  // Android 13 shows the prompt only if a channel exists.
  await enqueueUpdate(createChannels);
  await Notifications.requestPermissionsAsync();
}

/** Resolves to `{ token, platform }`, or to null in Expo Go, which cannot receive our pushes. */
export async function getPushDevice() {
  if (isRunningInExpoGo()) {
    return null;
  }
  await enqueueUpdate(createChannels);
  const { data, type } = await Notifications.getDevicePushTokenAsync();
  return { token: data, platform: type };
}

export function subscribeToTokenRotation(listener) {
  if (isRunningInExpoGo()) {
    return () => {};
  }
  let previousToken;
  // Every read of the token also emits this event, so an unchanged token must not notify.
  const subscription = Notifications.addPushTokenListener(({ data: token }) => {
    if (previousToken && token !== previousToken) {
      listener();
    }
    previousToken = token;
  });
  return () => subscription.remove();
}

/** Stops pushes without the server's help. Offline, Android only hides them, and this rejects. */
export async function revokePushToken() {
  if (!isRunningInExpoGo()) {
    await enqueueUpdate(blockChannels);
    await Notifications.unregisterForNotificationsAsync();
  }
}

/** Replaces all pending local notifications with `reminders`: `{ time, title, body, data }`. */
export function replaceReminders(reminders) {
  return enqueueUpdate(() => writeSchedule(reminders));
}

export function clearDeliveredNotifications() {
  Notifications.clearLastNotificationResponse();
  return Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener` with the `data` of each tapped notification, also one that launched the app. */
export function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Shows notifications in the foreground if `shouldShow(data)`. Returns a function that stops. */
export function showForegroundNotifications(shouldShow) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = shouldShow(request.content.data);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

/** Runs updates in call order, so that an earlier one cannot undo a sign-out. */
function enqueueUpdate(update) {
  lastUpdate = lastUpdate.then(update, update);
  return lastUpdate;
}

async function writeSchedule(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) {
    await createChannels();
  }
  for (const { time, title, body, data } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: ALERTS_CHANNEL_ID,
      },
    });
  }
}

async function createChannels() {
  if (Platform.OS !== "android") {
    return;
  }
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: translate(`alerts.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/**
 * Routes every push to a blocked channel. Android cannot unblock a channel for us, but it restores
 * a deleted one with the user's settings when `createChannels` runs again.
 */
async function blockChannels() {
  if (Platform.OS !== "android") {
    return;
  }
  await Notifications.setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
    name: translate("alerts.channels.signedOut"),
    importance: Notifications.AndroidImportance.NONE,
  });
  for (const channelId of CHANNEL_IDS) {
    await Notifications.deleteNotificationChannelAsync(channelId);
  }
}

/** Android lets the user turn off one channel while the app's permission stays granted. */
async function isAlertsChannelBlocked() {
  if (Platform.OS !== "android") {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(ALERTS_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
