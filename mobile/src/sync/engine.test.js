import { buildIngredient } from "@tests/builders/ingredient";
import { startDevice } from "@tests/syncDevice";
import { buildCreation, buildEdit, listNames, startSyncedDevice } from "@tests/syncScenario";

import { ApiError } from "@/api/ApiError";

import { UPLOAD_PAGE_SIZE } from "./engine";

const HOUR_MS = 3_600_000;
const SERVER_ERROR = new ApiError({ code: "server_error", message: "", status: 503 });
const INVALID_NAME = { code: "validation_error", fields: { name: "max_length" } };

/** The next request reaches the server at once. Its response waits for the returned function. */
function delayResponse({ server, sendRequest }) {
  let deliverResponse;
  sendRequest.mockImplementationOnce((request) => {
    const response = server.handleSync(request);
    return new Promise((resolve) => (deliverResponse = () => resolve(response)));
  });
  return () => deliverResponse();
}

test("after a kill and 48 hours offline, a second device gets one Tofu and no Milk", async () => {
  const { device, sendRequest, milk } = await startSyncedDevice();
  device.network = "offline";
  await device.engine.applyChanges([buildCreation({ name: "Tofu" })]);
  await device.engine.applyChanges([buildEdit(milk, { status: "used" })]);
  jest.setSystemTime(Date.now() + 48 * HOUR_MS);
  await device.restart();

  device.network = "online";
  await device.engine.syncNow();

  const secondDevice = await startDevice({ sendRequest });
  await secondDevice.engine.syncNow();
  expect(listNames(secondDevice.listRows())).toEqual(["Tofu"]);
});

test("a change whose response was lost is sent again unaltered", async () => {
  const { device, server } = await startSyncedDevice();
  device.network = "responseLost";
  await device.engine.applyChanges([buildCreation()]);

  device.network = "online";
  await device.engine.syncNow();

  const [firstAttempt, secondAttempt] = server.receivedChanges;
  expect(secondAttempt).toEqual(firstAttempt);
});

test("an edit made during a request is sent after it", async () => {
  const { device, server, sendRequest, milk } = await startSyncedDevice();
  const deliverResponse = delayResponse({ server, sendRequest });
  await device.engine.applyChanges([buildEdit(milk, { name: "Oat milk" })]);
  await device.engine.applyChanges([buildEdit(milk, { name: "Soya milk" })]);

  deliverResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(listNames(server.listRows("ingredients"))).toEqual(["Soya milk"]);
});

test("a long queue is uploaded in pages", async () => {
  const { device, sendRequest } = await startSyncedDevice();

  await device.engine.applyChanges(Array.from({ length: UPLOAD_PAGE_SIZE + 1 }, buildCreation));
  await jest.advanceTimersByTimeAsync(0);

  const pageSizes = sendRequest.mock.calls.map(([request]) => request.changes.length);
  expect(pageSizes).toEqual([UPLOAD_PAGE_SIZE, 1]);
});

test("pages are downloaded until the server has no more", async () => {
  const { device, server, sendRequest } = await startSyncedDevice();
  sendRequest.mockResolvedValueOnce({ ...server.handleSync({}), hasMore: true });
  server.saveRow("ingredients", buildIngredient({ name: "Tofu" }));

  await device.engine.syncNow();

  expect(listNames(device.listRows())).toEqual(["Milk", "Tofu"]);
});

test("the delay between retries of a server error doubles", async () => {
  const { device, sendRequest } = await startSyncedDevice();
  const startTime = Date.now();
  const attemptTimes = [];
  sendRequest.mockImplementation(async () => {
    attemptTimes.push(Date.now() - startTime);
    throw SERVER_ERROR;
  });

  await device.engine.syncNow();
  await jest.advanceTimersByTimeAsync(40_000);

  expect(attemptTimes).toEqual([0, 5000, 15_000, 35_000]);
});

test("a stopped engine does not retry, so the next account never sends its queue", async () => {
  const { device, sendRequest } = await startSyncedDevice();
  sendRequest.mockRejectedValue(SERVER_ERROR);
  await device.engine.applyChanges([buildCreation()]);

  device.engine.stop();
  await device.engine.syncNow();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test("a response that arrives after sign-out is not stored", async () => {
  const { device, server, sendRequest } = await startSyncedDevice();
  server.saveRow("ingredients", buildIngredient());
  const deliverResponse = delayResponse({ server, sendRequest });
  const sync = device.engine.syncNow();

  device.engine.stop();
  deliverResponse();
  await sync;

  expect(device.writtenKeys).toEqual([]);
});

test("flushQueue rejects while changes cannot be sent", async () => {
  const { device } = await startSyncedDevice();
  device.network = "offline";
  await device.engine.applyChanges([buildCreation()]);

  await expect(device.engine.flushQueue()).rejects.toMatchObject({ code: "offline" });
});

describe("a rejected change", () => {
  async function syncRejectedRename() {
    const { device, milk } = await startSyncedDevice({
      getChangeError: (change) => change.fields.name === "Invalid" && INVALID_NAME,
    });
    await device.engine.applyChanges([buildEdit(milk, { name: "Invalid" }), buildCreation()]);
    await device.engine.syncNow();
    return device;
  }

  test("is reverted without blocking the queue", async () => {
    const device = await syncRejectedRename();

    expect(listNames(device.listRows())).toEqual(["Milk", "Tofu"]);
    expect(device.getState().queue).toEqual([]);
  });

  test("is still reported after a restart", async () => {
    const device = await syncRejectedRename();

    await device.restart();

    expect(device.getState().rejections).toMatchObject([{ fieldNames: ["name"] }]);
  });
});

test("an edit and its sync keep the identity of every other row", async () => {
  const tofu = buildIngredient({ name: "Tofu" });
  const { device, milk } = await startSyncedDevice({ ingredients: [tofu] });
  const { rows } = device.getState();

  await device.engine.applyChanges([buildEdit(milk, { note: "Top shelf" })]);
  await device.engine.syncNow();

  const nextRows = device.getState().rows;
  expect(nextRows.ingredients.get(tofu.id)).toBe(rows.ingredients.get(tofu.id));
  expect(nextRows.shoppingItems).toBe(rows.shoppingItems);
});

test("a removed member's phone stores nothing of the household", async () => {
  const { device, server } = await startSyncedDevice({ pastEntries: [buildIngredient()] });
  server.removeFromHousehold();
  device.pastEntries = [];

  await device.engine.syncNow();

  expect([...device.storedValues.values()].join()).not.toContain("Milk");
});
