import { createAccountStorage } from "@/storage/accountStorage";
import { createReplica } from "@/sync/replica";

import { createSyncServer } from "../syncServer";

let server;
let replica;

/**
 * Options of `renderApp`: `ingredients`, `shoppingItems` and `pastEntries` are on the server, and
 * also on the phone unless `hasSynced` is false. For `getChangeError`, see `createSyncServer`.
 */
export async function installHandlers(api, { hasSynced = true, pastEntries = [], ...options }) {
  server = createSyncServer(options);
  api.onPost("/sync").reply((request) => [200, server.handleSync(JSON.parse(request.data))]);
  api.onGet("/ingredients/past-entries").reply(200, pastEntries);
  if (hasSynced) {
    const userId = options.profile.id;
    const accountStorage = createAccountStorage(userId);
    replica = createReplica({ userId, accountStorage, getDeviceTime: Date.now });
    await replica.loadState();
    await replica.applyResponse(server.handleSync({}), {
      sentAt: Date.now(),
      receivedAt: Date.now(),
    });
    await replica.applyPastEntries(pastEntries);
  }
}

/** Call in `configure` to start the app with `changes` that an earlier run queued. */
export function queueChanges(changes) {
  return replica.enqueueChanges(changes);
}

/** Returns the fake server of the last `renderApp`. */
export function getSyncServer() {
  return server;
}

/** Returns the server's rows of "ingredients" or "shoppingItems", including inactive ones. */
export function listSyncedRows(collection) {
  return server.listRows(collection);
}

/** Returns every `{ collection, id, fields }` that the app sent, oldest first. */
export function listSyncedChanges() {
  return server.receivedChanges.map(({ collection, id, fields }) => ({ collection, id, fields }));
}
