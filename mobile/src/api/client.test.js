import { onlineManager } from "@tanstack/react-query";
import { buildCredentials, buildProfile } from "@tests/builders/profile";
import { createServices } from "@tests/fakes/account";
import MockAdapter from "axios-mock-adapter";

import { apiClient } from "./client";
import { getSessionUserId, restoreSession, saveSession } from "./session";

const api = new MockAdapter(apiClient);

beforeEach(async () => {
  jest.useFakeTimers();
  api.reset();
  await restoreSession(createServices().tokenStore);
  await saveSession(buildCredentials({ accessToken: "expired" }));
  api
    .onGet("/me")
    .reply(({ headers }) =>
      headers.Authorization === "Bearer renewed" ? [200] : [401, { code: "invalid_token" }],
    );
});

/** Runs the backoff timers, and resolves to the response or the error of `request`. */
async function settleRequest(request) {
  const outcome = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

test("a 4xx rejects with the server's code and field errors", async () => {
  const body = { code: "validation_error", fields: { leadDays: "max_value" } };
  api.onPatch("/me").reply(400, body);

  await expect(apiClient.patch("/me")).rejects.toMatchObject({ status: 400, ...body });
});

test("a 5xx is retried", async () => {
  api.onPost("/sync").replyOnce(503).onPost("/sync").replyOnce(200);

  expect(await settleRequest(apiClient.post("/sync"))).toMatchObject({ status: 200 });
});

test("a proxy's error page rejects as server_error", async () => {
  api.onPost("/sync").reply(502, "<html>Bad gateway</html>");

  expect(await settleRequest(apiClient.post("/sync"))).toMatchObject({ code: "server_error" });
});

test("a timeout counts as offline", async () => {
  api.onPost("/sync").timeout();

  await expect(apiClient.post("/sync")).rejects.toMatchObject({ code: "offline" });
  expect(onlineManager.isOnline()).toBe(false);
});

test("concurrent 401 responses share one token refresh", async () => {
  api.onPost("/auth/refresh").reply(200, buildCredentials({ accessToken: "renewed" }));

  await Promise.all([apiClient.get("/me"), apiClient.get("/me")]);

  expect(api.history.post).toHaveLength(1);
});

test("a 401 on refresh ends the session", async () => {
  api.onPost("/auth/refresh").reply(401, { code: "invalid_token" });

  await settleRequest(apiClient.get("/me"));

  expect(getSessionUserId()).toBeUndefined();
});

test.each([
  ["a 503", (handler) => handler.reply(503)],
  ["a lost response", (handler) => handler.networkError()],
])("%s on refresh keeps the session", async (_, configureReply) => {
  configureReply(api.onPost("/auth/refresh"));

  await settleRequest(apiClient.get("/me"));

  expect(getSessionUserId()).toBe(buildProfile().id);
});

test("a request is not retried after another account signs in", async () => {
  api.onPost("/sync").reply(async () => {
    await saveSession(buildCredentials({ profile: buildProfile({ id: "other-user" }) }));
    return [503];
  });

  await settleRequest(apiClient.post("/sync"));

  expect(api.history.post).toHaveLength(1);
});
