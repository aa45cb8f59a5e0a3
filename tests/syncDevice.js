import { ApiError } from "@/api/ApiError";
import { COLLECTIONS } from "@/sync/collections";
import { createSyncEngine } from "@/sync/engine";

/**
 * A phone without React: the real sync engine on in-memory storage and an unreliable network.
 * `sendRequest(body)` is its `POST /sync`. Tests set these properties:
 *
 * - `network`: "online", "offline" or "responseLost".
 * - `remainingWriteCount`: how many more storage writes succeed.
 * - `unreadableKey`: a storage key whose reads fail.
 * - `clockSkew`: milliseconds by which the phone's clock is ahead.
 */
export async function startDevice({ sendRequest, userId = "user", ...properties }) {
  const device = {
    network: "online",
    remainingWriteCount: Infinity,
    clockSkew: 0,
    pastEntries: [],
    storedValues: new Map(),
    writtenKeys: [],
    requests: [],
    ...properties,

    /** Discards everything but the stored values, as a kill does. */
    async restart() {
      device.engine?.stop();
      device.remainingWriteCount = Infinity;
      device.engine = createSyncEngine({
        userId,
        accountStorage: createStorage(device),
        api: createApi(device, sendRequest),
        getDeviceTime: () => Date.now() + device.clockSkew,
      });
      await device.engine.start();
    },

    getState: () => device.engine.replicaStore.getState(),

    listRows(collection = "ingredients") {
      const rows = device.getState().rows[collection];
      return [...rows.values()].filter(COLLECTIONS[collection].isActive);
    },
  };
  await device.restart();
  return device;
}

function createStorage(device) {
  return {
    async readValue(key) {
      if (key === device.unreadableKey) {
        throw new Error(`unreadableKey is "${key}".`);
      }
      return JSON.parse(device.storedValues.get(key) ?? null);
    },
    async writeValue(key, value) {
      if (device.remainingWriteCount === 0) {
        throw new Error("remainingWriteCount is 0.");
      }
      device.remainingWriteCount -= 1;
      device.storedValues.set(key, JSON.stringify(value));
      device.writtenKeys.push(key);
    },
  };
}

function createApi(device, sendRequest) {
  return {
    async postSync(request) {
      const { network } = device;
      if (network !== "offline") {
        device.requests.push(request);
        const response = await sendRequest(request);
        if (network === "online") {
          return response;
        }
      }
      throw new ApiError({ code: "offline", message: `network is "${network}".` });
    },
    fetchPastEntries: async () => device.pastEntries,
  };
}
