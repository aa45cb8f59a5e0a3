/** `tappedNotification` is the `data` of a notification that launched the app. */
export function createServices({
  notificationPermission = "granted",
  pushToken = null,
  tappedNotification,
}) {
  let permission = notificationPermission;
  const unsubscribe = () => {};
  const notifications = {
    getNotificationPermission: jest.fn(async () => permission),
    requestNotificationPermission: jest.fn(async () => {
      permission = "granted";
    }),
    getPushDevice: jest.fn(async () => pushToken && { token: pushToken, platform: "ios" }),
    subscribeToTokenRotation: jest.fn(() => unsubscribe),
    revokePushToken: jest.fn(async () => {}),
    replaceReminders: jest.fn(async () => {}),
    clearDeliveredNotifications: jest.fn(async () => {}),
    subscribeToTaps: jest.fn((listener) => {
      if (tappedNotification) {
        listener(tappedNotification);
      }
      return unsubscribe;
    }),
    showForegroundNotifications: jest.fn(() => unsubscribe),
  };
  return { notifications };
}

export function installHandlers(api, { digests = [], isPushEnabled = true }) {
  let inbox = digests;
  api.onPut("/me/device").reply(200, { pushEnabled: isPushEnabled });
  api.onGet("/alerts").reply(() => [200, { results: inbox, nextCursor: null }]);
  api
    .onGet("/alerts/unread")
    .reply(() => [200, { count: inbox.filter(({ read }) => !read).length }]);
  api.onPost("/alerts/read").reply((request) => {
    const { localDate } = JSON.parse(request.data);
    inbox = inbox.map((digest) =>
      !localDate || digest.localDate === localDate ? { ...digest, read: true } : digest,
    );
    return [204];
  });
}
