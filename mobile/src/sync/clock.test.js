import { startDevice } from "@tests/syncDevice";
import { buildEdit, startSyncedDevice } from "@tests/syncScenario";

import { clampQueue } from "./clock";

const DAY_MS = 86_400_000;

function listTimestamps(queue) {
  return queue.map((change) => Date.parse(change.updatedAt));
}

test.each([DAY_MS, -DAY_MS])(
  "a clock skew of %i ms is corrected after a restart",
  async (clockSkew) => {
    const { device, milk } = await startSyncedDevice({ clockSkew });
    device.network = "offline";
    jest.advanceTimersByTime(60_000);
    await device.restart();

    await device.engine.applyChanges([buildEdit(milk, { note: "Top shelf" })]);

    expect(listTimestamps(device.getState().queue)).toEqual([Date.now()]);
  },
);

test("edits keep their order when the phone's clock is set back", async () => {
  const { device, milk } = await startSyncedDevice();
  device.network = "offline";
  jest.advanceTimersByTime(60_000);
  await device.engine.applyChanges([buildEdit(milk, { note: "First" })]);

  device.clockSkew = -DAY_MS;
  await device.engine.applyChanges([buildEdit(milk, { note: "Second" })]);

  const [firstTimestamp, secondTimestamp] = listTimestamps(device.getState().queue);
  expect(secondTimestamp).toBeGreaterThan(firstTimestamp);
});

test("an edit is later than the rows that the phone has received", async () => {
  const { device, milk } = await startSyncedDevice();
  Object.assign(device, { network: "offline", clockSkew: -DAY_MS });

  await device.engine.applyChanges([buildEdit(milk, { note: "Top shelf" })]);

  expect(listTimestamps(device.getState().queue)[0]).toBeGreaterThan(Date.now());
});

test("a kill during the first sync never leaves rows with an uncorrected clock", async () => {
  const { sendRequest } = await startSyncedDevice();
  const device = await startDevice({ sendRequest, clockSkew: -DAY_MS });

  for (let writeCount = 0; device.listRows().length === 0; writeCount += 1) {
    device.remainingWriteCount = writeCount;
    await device.engine.syncNow();
    await device.restart();
  }

  expect(device.getState().clock.offset).toBe(DAY_MS);
});

test("a response that waited in a suspended app does not set the clock back", async () => {
  const { device, server, sendRequest } = await startSyncedDevice();
  sendRequest.mockImplementationOnce(async (request) => {
    const response = server.handleSync(request);
    jest.advanceTimersByTime(DAY_MS);
    return response;
  });

  await device.engine.syncNow();

  expect(device.getState().clock.offset).toBe(0);
});

test("queued changes dated after the server's time move back to it in order", () => {
  const queue = [500, 8000, 9000].map((time) => ({ updatedAt: new Date(time).toISOString() }));

  expect(listTimestamps(clampQueue(queue, 1000))).toEqual([500, 1001, 1002]);
});
