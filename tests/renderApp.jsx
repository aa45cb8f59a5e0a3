import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import MockAdapter from "axios-mock-adapter";
import { readdirSync } from "node:fs";
import path from "node:path";

import { apiClient } from "@/api/client";
import { restoreSession, saveSession } from "@/api/session";
import { App } from "@/App";
import { navigationRef } from "@/navigation/RootStack";

import { buildCredentials, buildProfile } from "./builders/profile";

// Each module in fakes/ exports `createServices(options)`, `installHandlers(api, options)` or both.
const FAKES_DIRECTORY = path.join(__dirname, "fakes");
const fakes = readdirSync(FAKES_DIRECTORY).map((fileName) =>
  jest.requireActual(path.join(FAKES_DIRECTORY, fileName)),
);

/**
 * Renders the whole app with fake device services and a mocked API.
 *
 * @param {object} [options] Also passed to every module in fakes/.
 * @param {boolean} [options.isSignedIn]
 * @param {boolean} [options.isOnline]
 * @param {object} [options.profile] Overrides fields of the default profile.
 * @param {[name: string, params?: object]} [options.route] The screen to open.
 * @param {Function} [options.configure] Called with `{ api, services }` before the app starts.
 */
export async function renderApp({ isSignedIn = true, route, configure, ...options } = {}) {
  const profile = buildProfile(options.profile);
  const api = new MockAdapter(apiClient);
  const services = {};
  for (const fake of fakes) {
    Object.assign(services, fake.createServices?.({ ...options, profile }));
    await fake.installHandlers?.(api, { ...options, profile });
  }
  if (options.isOnline === false) {
    api.resetHandlers();
    api.onAny().networkError();
  }
  await configure?.({ api, services });
  if (isSignedIn) {
    await restoreSession(services.tokenStore);
    await saveSession(buildCredentials({ profile }));
  }

  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    act(() => navigationRef.navigate(...route));
  }
  await advanceTime(50);
  return { api, services, user: userEvent.setup({ advanceTimers: advanceTime }) };
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(50);
}

/** Returns the JSON bodies that the app sent with `method` to `url`, oldest first. */
export function listRequestBodies(api, method, url) {
  return api.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? null));
}
