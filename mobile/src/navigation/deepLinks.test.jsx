import { act, screen } from "@testing-library/react-native";
import { buildCredentials } from "@tests/builders/profile";
import { renderApp } from "@tests/renderApp";

import { saveSession } from "@/api/session";

const SETTINGS_LINK = "crispin://settings";

test("Back from the screen of a launch link opens the tabs", async () => {
  const { user } = await renderApp({ pendingLink: SETTINGS_LINK });

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByRole("tab", { name: "Fridge" })).toBeSelected();
});

test("a link that arrives while signed out opens after sign-in", async () => {
  await renderApp({ isSignedIn: false, pendingLink: SETTINGS_LINK });

  await act(() => saveSession(buildCredentials()));

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("a link with an unknown path opens the Fridge tab", async () => {
  await renderApp({ pendingLink: "crispin://unknown/path" });

  expect(screen.getByRole("tab", { name: "Fridge" })).toBeSelected();
});
