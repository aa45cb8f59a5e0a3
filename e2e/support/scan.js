const SCAN_URL_PATTERN = /\/scans\/[\da-f-]{36}$/;

/** Replaces the server's result, for states that the fake recognizer cannot produce. */
export function stubScanResult(page, overrides) {
  return page.route(SCAN_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const state = overrides.error ? "failed" : "ready";
    await route.fulfill({ json: { ...(await response.json()), state, ...overrides } });
  });
}
