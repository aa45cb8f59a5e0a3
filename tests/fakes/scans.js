import { buildScan } from "../builders/scan";

const SCAN_URL_PATTERN = /^\/scans\/[\da-f-]{36}$/;

/**
 * Options of `renderApp`: `scanResults` holds the overrides of `buildScan` for the first scan, the
 * second and so on. `scanQuota` overrides fields of the quota.
 */
export function installHandlers(api, { scanResults, scanQuota }) {
  const quota = { remaining: 18, limit: 20, recognizer: "built_in", ...scanQuota };
  api.onGet("/scans/quota").reply(200, quota);
  if (!scanResults) {
    return;
  }
  const scansByUrl = new Map();
  api.onPost("/media").reply(201, { photoKey: buildScan().photoKey });
  api.onPost("/scans").reply((request) => {
    const { id } = JSON.parse(request.data);
    scansByUrl.set(`/scans/${id}`, buildScan({ id, ...scanResults[scansByUrl.size] }));
    return [201, buildScan({ id, state: "processing", items: [] })];
  });
  api.onGet(SCAN_URL_PATTERN).reply((request) => [200, scansByUrl.get(request.url)]);
  api.onDelete(SCAN_URL_PATTERN).reply(204);
}
