import { test as baseTest, expect } from "@playwright/test";
import { millisecondsInDay } from "date-fns/constants";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import { API_SERVERS, buildLoopbackUrl, buildServerEnvironment } from "./servers";

export { expect };

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export const test = baseTest.extend({
  /** `test.use({ models: "builtIn" })` selects the server with the real recognizer and recipes. */
  models: ["fake", { option: true }],

  /** Delays a test that could run past midnight, which would change every "days left". */
  midnightDelay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide, testInfo) => {
      const remainingMs = millisecondsInDay - (Date.now() % millisecondsInDay);
      if (remainingMs < testInfo.timeout) {
        await setTimeout(remainingMs);
      }
      await provide();
    },
    { auto: true, timeout: 0 },
  ],

  async apiUrl({ models }, provide) {
    await provide(buildLoopbackUrl(API_SERVERS[models].port));
  },

  /** `createAccount(profile)` resolves to `{ tokens, profile, api }`; `api` is signed in. */
  async createAccount({ playwright, request, apiUrl }, provide) {
    await provide(async (profileChanges) => {
      const login = await request.post(`${apiUrl}/dev/login`, { data: { email: generateEmail() } });
      const { accessToken, refreshToken } = await login.json();
      const api = await playwright.request.newContext({
        baseURL: apiUrl,
        extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
        failOnStatusCode: true,
      });
      const data = { displayName: "Alex", onboarded: true, ...profileChanges };
      const profile = await (await api.patch("/me", { data })).json();
      return { tokens: { userId: profile.id, accessToken, refreshToken }, profile, api };
    });
  },

  /**
   * `openApp(account, { path, beforeLoad, ...contextOptions })` resolves to the page of a new
   * device, which is signed out if `account` is null. An uncaught exception fails the test.
   */
  async openApp({ browser, baseURL, apiUrl }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (account, { path = "/", beforeLoad, ...contextOptions } = {}) => {
      const origins = account ? [{ origin: baseURL, localStorage: buildSession(account) }] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        ...contextOptions,
      });
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      await context.addInitScript((url) => (window.CRISPIN_API_URL = url), apiUrl);
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** `readOutbox(recipient)` resolves to the messages for an e-mail address or a push token. */
  async readOutbox({ request, apiUrl }, provide) {
    await provide(async (recipient) => {
      const response = await request.get(`${apiUrl}/dev/outbox/${recipient}`);
      return response.json();
    });
  },

  /** `runCommand(...args)` runs a management command on this test's server. */
  async runCommand({ models }, provide) {
    const env = { ...process.env, ...buildServerEnvironment(API_SERVERS[models]) };
    await provide((...args) =>
      promisify(execFile)("npm", ["run", "-s", "manage", "--", ...args], { env }),
    );
  },
});

function buildSession({ tokens, profile }) {
  return [
    { name: "tokens", value: JSON.stringify(tokens) },
    {
      name: `account:${profile.id}:profile`,
      value: JSON.stringify({ version: 1, value: profile }),
    },
  ];
}
