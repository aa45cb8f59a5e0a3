import { screen } from "@testing-library/react-native";
import { listRequestBodies, renderApp } from "@tests/renderApp";

import { TAB_ROLE } from "@/navigation/TabBar";

const NEW_ACCOUNT = { profile: { onboarded: false } };

test("onboarding saves the chosen butler and lead time", async () => {
  const { api, user } = await renderApp(NEW_ACCOUNT);

  await user.press(screen.getByRole("radio", { name: /Mabel/ }));
  await user.press(screen.getByRole("button", { name: "Increase Lead time" }));
  await user.press(screen.getByRole("button", { name: "Continue with Mabel" }));
  await user.press(screen.getByRole("button", { name: "Not now" }));
  await screen.findByRole(TAB_ROLE, { name: "Fridge" });

  expect(listRequestBodies(api, "patch", "/me")).toEqual([
    { butlerId: "butler2", leadDays: 3, onboarded: true },
  ]);
});

test("onboarding finishes when the permission request fails", async () => {
  const { services, user } = await renderApp(NEW_ACCOUNT);
  services.notifications.requestNotificationPermission.mockRejectedValue(new Error());

  await user.press(screen.getByRole("button", { name: "Continue with Crispin" }));
  await user.press(screen.getByRole("button", { name: "Allow notifications" }));

  expect(await screen.findByRole(TAB_ROLE, { name: "Fridge" })).toBeSelected();
});
