import { act, screen } from "@testing-library/react-native";
import { buildCredentials } from "@tests/builders/profile";
import { renderApp } from "@tests/renderApp";

import { saveSession } from "@/api/session";

import { TAB_ROLE } from "./TabBar";

const SETTINGS_LINK = "crispin://settings";

test("Back from the screen of a launch link opens the tabs", async () => {
  const { user } = await renderApp({ pendingLink: SETTINGS_LINK });

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByRole(TAB_ROLE, { name: "Fridge" })).toBeSelected();
});

test("a link that arrives while signed out opens after sign-in", async () => {
  await renderApp({ isSignedIn: false, pendingLink: SETTINGS_LINK });

  await act(() => saveSession(buildCredentials()));

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("a link with an unknown path opens the Fridge tab", async () => {
  await renderApp({ pendingLink: "crispin://unknown/path" });

  expect(screen.getByRole(TAB_ROLE, { name: "Fridge" })).toBeSelected();
});

test("a link that arrives while the app runs opens its screen", async () => {
  const { services } = await renderApp();
  const [listener] = services.links.subscribeToLinks.mock.lastCall;

  act(() => listener(SETTINGS_LINK));

  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("the query string of a link sets no route params", async () => {
  await renderApp({ pendingLink: "crispin://share?segment=unknown" });

  expect(screen.getByRole("radio", { name: "Nearby" })).toBeChecked();
});

test("an encoded slash in a link does not reach the path of an API request", async () => {
  const { api } = await renderApp({ pendingLink: "crispin://listings/1%2F..%2F..%2Fme" });

  expect(api.history.get.map(({ url }) => url)).toContain("/listings/1");
});
