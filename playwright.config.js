import { defineConfig } from "@playwright/test";
import { sync as findExecutable } from "which";

import {
  API_SERVERS,
  APP_PORT,
  buildLoopbackUrl,
  buildServerEnvironment,
} from "./e2e/support/servers";

const START_TIMEOUT_MS = 600_000;

function describeServerProcesses(server) {
  const options = { env: buildServerEnvironment(server), timeout: START_TIMEOUT_MS };
  return [
    {
      ...options,
      command: `npm run -s manage -- prepare_database --reset && npm run -s server -- daphne --verbosity 0 --port ${server.port} config.asgi:application`,
      url: `${buildLoopbackUrl(server.port)}/health/ready`,
    },
    {
      ...options,
      command:
        "npm run -s server -- celery --app config --quiet worker --queues default,scans --pool threads --without-mingle --without-gossip",
    },
  ];
}

export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  workers: 2,
  projects: [
    { name: "flows", testIgnore: ["screenshots/**", "timing/**"] },
    { name: "timing", testDir: "e2e/timing", timeout: 300_000, workers: 1 },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
  ],
  use: {
    baseURL: buildLoopbackUrl(APP_PORT),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findExecutable("chromium") },
  },
  webServer: [
    ...Object.values(API_SERVERS).flatMap(describeServerProcesses),
    {
      command: `npx expo export dev/mobile --platform web && npx serve dev/mobile/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${APP_PORT}`,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NO_UPDATE_CHECK: "1" },
      url: buildLoopbackUrl(APP_PORT),
      timeout: START_TIMEOUT_MS,
    },
  ],
});
