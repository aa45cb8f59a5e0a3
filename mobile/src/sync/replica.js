import { createStore } from "zustand/vanilla";

import { buildQueuedChange, buildUndoChanges, getNextSequence } from "./changes";
import { getNextTimestamp } from "./clock";
import { addPastEntries } from "./pastEntries";
import { applyQueuedChanges, EMPTY_ROWS, reuseEqualRows } from "./rows";
import { INITIAL_STORED_STATE, reduceResponse } from "./state";
import { createSyncStorage } from "./syncStorage";

/**
 * The phone's copy of the household's rows. Its operations run one at a time, and each stores its
 * result before publishing it, so whatever the screen shows survives a kill.
 */
export function createReplica({ userId, accountStorage, getDeviceTime }) {
  const storage = createSyncStorage(accountStorage);
  // `rows` are the `serverRows` with the `queue` applied.
  const store = createStore(() => ({
    ...INITIAL_STORED_STATE,
    rows: EMPTY_ROWS,
    pendingIds: new Set(),
    isLoaded: false,
  }));
  let lastOperation = Promise.resolve();

  function serializeCalls(operation) {
    return (...args) => {
      const result = lastOperation.then(() => operation(store.getState(), ...args));
      lastOperation = Promise.allSettled([result]);
      return result;
    };
  }

  function publishState(state) {
    const rows = applyQueuedChanges(state.serverRows, state.queue);
    store.setState({
      ...state,
      rows: reuseEqualRows(store.getState().rows, rows),
      pendingIds: collectRowIds(state.queue),
      isLoaded: true,
    });
  }

  async function loadState() {
    publishState({ ...(await storage.loadServerState()), ...(await storage.loadQueue()) });
  }

  /** Queues all of `changes` or none, and resolves to the changes that revert them. */
  async function enqueueChanges(state, changes) {
    const firstTimestamp = getNextTimestamp(state, getDeviceTime());
    const firstSequence = getNextSequence(state.queue);
    const queuedChanges = changes.map((change, index) =>
      buildQueuedChange(change, {
        rows: state.rows,
        ownerId: userId,
        timestamp: firstTimestamp + index,
        sequence: firstSequence + index,
      }),
    );
    const queue = [...state.queue, ...queuedChanges];
    await storage.saveQueue({ ...state, queue });
    store.setState({
      queue,
      rows: applyQueuedChanges(state.rows, queuedChanges),
      pendingIds: collectRowIds(queue),
    });
    return buildUndoChanges(changes, queuedChanges, state.rows);
  }

  async function applyResponse(state, response, roundTrip) {
    const nextState = reduceResponse(state, response, roundTrip);
    // A change leaves the queue only after the row that contains it is stored.
    await storage.saveServerState(nextState);
    await storage.saveQueue(nextState);
    publishState(nextState);
  }

  async function applyPastEntries(state, entries) {
    const pastEntries = addPastEntries(state.pastEntries, entries);
    const checkpoint = { ...state.checkpoint, hasPastEntries: true };
    await storage.saveServerState({ ...state, pastEntries, checkpoint });
    store.setState({ pastEntries, checkpoint });
  }

  async function dismissRemovalNotice(state) {
    const checkpoint = { ...state.checkpoint, hasRemovalNotice: false };
    await storage.saveServerState({ ...state, checkpoint });
    store.setState({ checkpoint });
  }

  async function dismissRejections(state) {
    await storage.saveQueue({ ...state, rejections: [] });
    store.setState({ rejections: [] });
  }

  return {
    store,
    loadState: serializeCalls(loadState),
    enqueueChanges: serializeCalls(enqueueChanges),
    applyResponse: serializeCalls(applyResponse),
    applyPastEntries: serializeCalls(applyPastEntries),
    dismissRemovalNotice: serializeCalls(dismissRemovalNotice),
    dismissRejections: serializeCalls(dismissRejections),
  };
}

function collectRowIds(queue) {
  return new Set(queue.map((change) => change.id));
}
