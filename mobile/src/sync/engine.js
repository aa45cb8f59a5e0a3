import { createStore } from "zustand/vanilla";

import { buildRequestChange } from "./changes";
import { createReplica } from "./replica";

// The server accepts 500, but a smaller request also finishes on a weak connection.
export const UPLOAD_PAGE_SIZE = 100;
const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Keeps one account's replica in sync with the server. docs/sync.md describes the protocol.
 *
 * @param {object} options
 * @param {typeof import("@/api/sync")} options.api
 */
export function createSyncEngine({
  userId,
  accountStorage,
  api,
  getDeviceTime = () => Date.now(),
}) {
  const replica = createReplica({ userId, accountStorage, getDeviceTime });
  const statusStore = createStore(() => ({ isSyncing: false, error: null }));
  let isRunning = false;
  let isSyncRequested = false;
  let activeSync = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimeoutId;

  async function start() {
    isRunning = true;
    await replica.loadState();
  }

  /** After this no request starts, so a queue is never sent with the next account's token. */
  function stop() {
    isRunning = false;
    clearTimeout(retryTimeoutId);
  }

  /**
   * Resolves to a function that undoes `changes`, once they are stored and shown. Rejects, having
   * changed nothing, if the phone cannot store them.
   *
   * @param {import("./changes").Change[]} changes
   */
  async function applyChanges(changes) {
    const undoChanges = await replica.enqueueChanges(changes);
    syncNow();
    return () => applyChanges(undoChanges);
  }

  /** Resolves after a sync that started after this call. A failure goes to `statusStore`. */
  function syncNow() {
    isSyncRequested = true;
    activeSync ??= runRequestedSyncs();
    return activeSync;
  }

  /** Syncs, and rejects with the failure if changes remain queued. */
  async function flushQueue() {
    await syncNow();
    const { error } = statusStore.getState();
    if (error && replica.store.getState().queue.length > 0) {
      throw error;
    }
  }

  async function runRequestedSyncs() {
    statusStore.setState({ isSyncing: true });
    while (isSyncRequested) {
      isSyncRequested = false;
      await attemptSync();
    }
    activeSync = null;
    statusStore.setState({ isSyncing: false });
  }

  async function attemptSync() {
    clearTimeout(retryTimeoutId);
    try {
      await exchangePages();
      await downloadPastEntries();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      statusStore.setState({ error: null });
    } catch (error) {
      statusStore.setState({ error });
      // Reconnecting triggers a sync, so being offline needs no timer.
      if (isRunning && error.code !== "offline") {
        retryTimeoutId = setTimeout(syncNow, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
  }

  async function exchangePages() {
    let hasMore = true;
    while (isRunning && hasMore) {
      const { checkpoint, queue } = replica.store.getState();
      const changes = queue.slice(0, UPLOAD_PAGE_SIZE).map(buildRequestChange);
      const sentAt = getDeviceTime();
      const response = await api.postSync({ since: checkpoint.since, changes });
      if (isRunning) {
        await replica.applyResponse(response, { sentAt, receivedAt: getDeviceTime() });
      }
      hasMore = response.hasMore || queue.length > changes.length;
    }
  }

  /** A first sync omits food that is gone. Later responses keep the entries current. */
  async function downloadPastEntries() {
    if (isRunning && !replica.store.getState().checkpoint.hasPastEntries) {
      const entries = await api.fetchPastEntries();
      if (isRunning) {
        await replica.applyPastEntries(entries);
      }
    }
  }

  return {
    replicaStore: replica.store,
    statusStore,
    start,
    stop,
    applyChanges,
    syncNow,
    flushQueue,
    dismissRejections: replica.dismissRejections,
    dismissRemovalNotice: replica.dismissRemovalNotice,
  };
}
