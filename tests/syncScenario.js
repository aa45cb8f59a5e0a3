import { buildIngredient } from "./builders/ingredient";
import { NOW } from "./builders/time";
import { startDevice } from "./syncDevice";
import { createSyncServer } from "./syncServer";

/** Starts fake timers, a fake server that holds `milk`, and a device that has synced with it. */
export async function startSyncedDevice({ ingredients = [], getChangeError, ...properties } = {}) {
  jest.useFakeTimers({ now: NOW });
  const milk = buildIngredient();
  const server = createSyncServer({ ingredients: [milk, ...ingredients], getChangeError });
  const sendRequest = jest.fn(async (request) =>
    JSON.parse(JSON.stringify(server.handleSync(request))),
  );
  const device = await startDevice({ sendRequest, ...properties });
  await device.engine.syncNow();
  sendRequest.mockClear();
  device.writtenKeys = [];
  return { server, device, sendRequest, milk };
}

export function buildCreation(overrides) {
  const { id, ownerId, createdAt, updatedAt, ...fields } = buildIngredient({ name: "Tofu" });
  return { collection: "ingredients", fields: { ...fields, ...overrides } };
}

export function buildEdit(row, fields) {
  return { collection: "ingredients", id: row.id, fields };
}

export function listNames(rows) {
  return rows.map((row) => row.name).sort();
}
