// Sets and reads the state of the browser's notification stand-in.

/** Returns a `beforeLoad` callback that stores `values` once, so that the app can remove them. */
export function presetNotifications(values) {
  return (page) =>
    page.addInitScript((initialValues) => {
      if (!sessionStorage.getItem("hasNotificationPreset")) {
        sessionStorage.setItem("hasNotificationPreset", "true");
        Object.assign(localStorage, initialValues);
      }
    }, values);
}

export function listReminders(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem("reminders")) ?? []);
}
