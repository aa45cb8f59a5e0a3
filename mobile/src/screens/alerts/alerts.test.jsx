import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildDigest } from "@tests/builders/digest";
import { buildIngredient } from "@tests/builders/ingredient";
import { TODAY } from "@tests/builders/time";
import { advanceTime, listRequestBodies, renderApp } from "@tests/renderApp";
import { RefreshControl } from "react-native";

import { endSession } from "@/api/session";
import { navigationRef } from "@/navigation/RootStack";

const milk = buildIngredient({ name: "Milk", daysLeft: 0 });
const spinach = buildIngredient({ name: "Spinach", daysLeft: 2 });
const chicken = buildIngredient({ name: "Chicken", daysLeft: -1 });

function getReminders({ notifications }) {
  return notifications.replaceReminders.mock.lastCall[0];
}

describe("summary card", () => {
  test("it opens recipes for all the expiring food", async () => {
    const { user } = await renderApp({ ingredients: [spinach, chicken, milk] });

    await user.press(
      screen.getByRole("link", { name: /^2 items expiring soon. The milk first, if I may, Alex./ }),
    );

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Recipes",
      params: { isForExpiringFood: true },
    });
  });

  test("it names a use-by food before a best-before food of the same date", async () => {
    const bananas = buildIngredient({ name: "Bananas", dateKind: "best_before", daysLeft: 0 });

    await renderApp({ ingredients: [bananas, milk] });

    expect(screen.getByText(/^The milk first/)).toBeVisible();
  });

  test("it asks for no recipe that uses a finished meal", async () => {
    const leftovers = buildIngredient({ foodId: "leftovers", category: "cooked", daysLeft: 0 });
    const { user } = await renderApp({ ingredients: [leftovers, spinach] });

    await user.press(screen.getByRole("link", { name: /^2 items expiring soon/ }));

    expect(navigationRef.getCurrentRoute().params).toEqual({ ingredientId: spinach.id });
  });

  test("it offers a review, not a recipe, if the only due food is past its date", async () => {
    await renderApp({ ingredients: [chicken] });

    expect(screen.getByRole("link", { name: /^1 item past its date.*Take a look$/ })).toBeVisible();
  });

  test("it does not use an unconfirmed display name", async () => {
    await renderApp({ ingredients: [buildIngredient()], profile: { displayNameConfirmed: false } });

    expect(screen.getByText("All is in perfect order.")).toBeVisible();
  });
});

describe("inbox", () => {
  test("an alert links to its ingredient", async () => {
    const digests = [buildDigest({ ingredients: [milk] })];
    const { user } = await renderApp({ ingredients: [milk], digests, route: ["Alerts"] });

    await user.press(screen.getByLabelText("Milk, Today"));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "IngredientDetail",
      params: { ingredientId: milk.id },
    });
  });

  test("leaving it clears the bell", async () => {
    const digests = [buildDigest({ ingredients: [milk] })];
    const { user } = await renderApp({ ingredients: [milk], digests });
    await user.press(screen.getByRole("button", { name: "Alerts, 1 unread" }));
    await screen.findByText("New");

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("button", { name: "Alerts" })).toBeVisible();
  });

  test("a refresh without a response adds no error below the list", async () => {
    const digests = [buildDigest({ ingredients: [milk] })];
    const { api } = await renderApp({ digests, route: ["Alerts"] });
    api.resetHandlers();
    api.onAny().networkError();

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
    await advanceTime(5000);

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Try again" })).not.toBeOnTheScreen();
  });

  test("a food that is gone shows what became of it", async () => {
    const digests = [buildDigest({ ingredients: [{ ...milk, status: "used" }] })];

    await renderApp({ digests, route: ["Alerts"] });

    expect(screen.getByRole("button", { name: "Milk, Used up" })).toBeVisible();
  });

  test("denied permission links to the phone's settings", async () => {
    const { services, user } = await renderApp({
      notificationPermission: "denied",
      route: ["Alerts"],
    });

    await user.press(screen.getByRole("button", { name: "Open phone settings" }));

    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

describe("reminders", () => {
  test("a phone that the server pushes to schedules none", async () => {
    const { services } = await renderApp({ ingredients: [spinach], pushToken: "token" });

    expect(getReminders(services)).toEqual([]);
  });

  test("a phone schedules them if the server has no gateway", async () => {
    const { services } = await renderApp({
      ingredients: [spinach],
      pushToken: "token",
      isPushEnabled: false,
    });

    expect(getReminders(services)).toHaveLength(3);
  });

  test("a phone schedules them if it cannot get a push token", async () => {
    const { services } = await renderApp({
      ingredients: [spinach],
      configure: (app) => app.services.notifications.getPushDevice.mockRejectedValue(new Error()),
    });

    expect(getReminders(services)).toHaveLength(3);
  });

  test("granting permission later schedules them", async () => {
    const { services, user } = await renderApp({
      ingredients: [spinach],
      notificationPermission: "undetermined",
      route: ["Alerts"],
    });

    await user.press(screen.getByRole("button", { name: "Turn on notifications" }));
    await advanceTime(50);

    expect(getReminders(services)).toHaveLength(3);
  });
});

describe("notifications", () => {
  test("a rotated token is registered", async () => {
    const { api, services } = await renderApp({ pushToken: "old" });
    const device = { token: "new", platform: "ios" };
    services.notifications.getPushDevice.mockResolvedValue(device);

    services.notifications.subscribeToTokenRotation.mock.lastCall[0]();
    await advanceTime(50);

    expect(listRequestBodies(api, "put", "/me/device").at(-1)).toEqual(device);
  });

  test("a tap that launches the app offline opens only the foods it names", async () => {
    const params = { localDate: TODAY, ingredientIds: [chicken.id, milk.id] };

    await renderApp({
      ingredients: [milk, spinach, chicken],
      tappedNotification: { route: "Digest", params },
      isOnline: false,
    });

    expect(screen.getByText("2 items need attention")).toBeVisible();
    expect(screen.queryByText("Spinach")).not.toBeOnTheScreen();
  });

  test("a tap without a list of foods reads them from the inbox", async () => {
    await renderApp({
      ingredients: [milk, chicken],
      digests: [buildDigest({ ingredients: [chicken] })],
      tappedNotification: { route: "Digest", params: { localDate: TODAY } },
    });

    expect(screen.getByText("1 item needs attention")).toBeVisible();
  });

  test.each([
    [{ route: "ListingDetail", params: { listingId: "listing" } }, "ListingDetail"],
    [{ route: "Chat", params: { requestId: "request" } }, "Chat"],
    [{ route: "Tabs", params: { screen: "Share" } }, "Share"],
    [{ route: "Unknown" }, "Fridge"],
  ])("a tap on %j launches the app on %s", async (tappedNotification, expectedRouteName) => {
    await renderApp({ tappedNotification });

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });

  test("only a notification for the open screen is hidden in the foreground", async () => {
    const { services } = await renderApp({ route: ["Digest", { localDate: TODAY }] });
    const [shouldShow] = services.notifications.showForegroundNotifications.mock.lastCall;

    expect(shouldShow({ route: "Digest", params: { localDate: TODAY } })).toBe(false);
    expect(shouldShow({ route: "Digest", params: { localDate: "2027-03-10" } })).toBe(true);
  });

  test("a session that ends offline stops and clears them", async () => {
    const { services } = await renderApp({ ingredients: [spinach], isOnline: false });

    await act(endSession);
    await advanceTime(50);

    expect(getReminders(services)).toEqual([]);
    expect(services.notifications.clearDeliveredNotifications).toHaveBeenCalled();
    expect(services.notifications.revokePushToken).toHaveBeenCalled();
  });

  test("a session that the server revokes stops them", async () => {
    const { services } = await renderApp({
      ingredients: [spinach],
      configure({ api }) {
        api.onGet("/me").reply(401);
        api.onPost("/auth/refresh").reply(401);
      },
    });

    expect(getReminders(services)).toEqual([]);
    expect(services.notifications.revokePushToken).toHaveBeenCalled();
  });
});
