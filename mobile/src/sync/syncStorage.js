import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import unionBy from "lodash/unionBy";
import { shallow } from "zustand/vanilla/shallow";

import { getNextSequence } from "./changes";
import { COLLECTION_NAMES, COLLECTIONS } from "./collections";
import { INITIAL_STORED_STATE } from "./state";

const CHECKPOINT_KEY = "sync.checkpoint";
const CLOCK_KEY = "sync.clock";
const PAST_ENTRIES_KEY = "sync.pastEntries";
const QUEUE_KEY = "sync.queue";
const QUEUE_CHUNK_SIZE = 100;
const DAMAGED_QUEUE_REJECTION = { id: "queue", code: "queue_damaged", fieldNames: [] };

class StorageWriteError extends Error {
  name = "StorageWriteError";
  code = "device_storage_failed";
}

/**
 * Stores the engine's state in many small values, because Android cannot read one above 2 MB.
 * Only a single write is atomic, so the order of the writes is what makes a kill harmless.
 */
export function createSyncStorage(accountStorage) {
  const storedValues = new Map();

  async function readValue(key, defaultValue = null) {
    const value = (await accountStorage.readValue(key)) ?? defaultValue;
    storedValues.set(key, value);
    return value;
  }

  /** The server can send these values again, so a failed read must not keep the app from starting. */
  function readServerValue(key, defaultValue) {
    return readValue(key, defaultValue).catch(() => defaultValue);
  }

  async function writeIfChanged(key, value) {
    if (shallow(storedValues.get(key), value)) {
      return;
    }
    try {
      await accountStorage.writeValue(key, value);
    } catch (cause) {
      throw new StorageWriteError(`Writing ${key} failed.`, { cause });
    }
    storedValues.set(key, value);
  }

  async function loadServerState() {
    const serverRows = {};
    for (const name of COLLECTION_NAMES) {
      const shards = await Promise.all(listShardKeys(name).map((key) => readServerValue(key, [])));
      serverRows[name] = new Map(shards.flat().map((row) => [row.id, row]));
    }
    const clock = await readServerValue(CLOCK_KEY, INITIAL_STORED_STATE.clock);
    const pastEntries = await readServerValue(PAST_ENTRIES_KEY, []);
    const { rowCount, ...checkpoint } = await readServerValue(
      CHECKPOINT_KEY,
      INITIAL_STORED_STATE.checkpoint,
    );
    // Damage or an interrupted sign-out can remove rows, which the cursor would never resend.
    const since = rowCount === countRows(serverRows) ? checkpoint.since : null;
    return { clock, serverRows, pastEntries, checkpoint: { ...checkpoint, since } };
  }

  /**
   * The clock is written first, so no edit is dated before the row that it changes. The cursor is
   * written last, so after a kill the server sends the same rows again.
   */
  async function saveServerState({ clock, serverRows, pastEntries, checkpoint }) {
    await writeIfChanged(CLOCK_KEY, clock);
    for (const name of COLLECTION_NAMES) {
      const shardKeys = listShardKeys(name);
      const getShardKey = (row) => shardKeys[hashId(row.id) % shardKeys.length];
      const shards = groupBy([...serverRows[name].values()], getShardKey);
      for (const key of shardKeys) {
        await writeIfChanged(key, shards[key] ?? []);
      }
    }
    await writeIfChanged(PAST_ENTRIES_KEY, pastEntries);
    await writeIfChanged(CHECKPOINT_KEY, { ...checkpoint, rowCount: countRows(serverRows) });
  }

  /** Rejects if a read fails, because the next edit would overwrite the changes that it missed. */
  async function loadQueue() {
    const header = (await readValue(QUEUE_KEY)) ?? (await rebuildQueueHeader());
    const chunks = await Promise.all(listChunkKeys(header).map((key) => readValue(key)));
    const queue = compact(chunks)
      .flat()
      .filter(({ sequence }) => sequence >= header.startSequence && sequence < header.endSequence);
    const losses = chunks.includes(null) ? [DAMAGED_QUEUE_REJECTION] : [];
    return { queue, rejections: unionBy(header.rejections, losses, "id") };
  }

  /** Covers every stored chunk. The server ignores a change that it has already applied. */
  async function rebuildQueueHeader() {
    let endSequence = 0;
    while (await readValue(getChunkKey(endSequence))) {
      endSequence += QUEUE_CHUNK_SIZE;
    }
    return { startSequence: 0, endSequence, rejections: [] };
  }

  /** The header commits: changes outside its range of sequence numbers are never loaded. */
  async function saveQueue({ queue, rejections }) {
    const startSequence = queue[0]?.sequence ?? 0;
    const header = { startSequence, endSequence: getNextSequence(queue), rejections };
    const chunks = groupBy(queue, (change) => getChunkKey(change.sequence));
    for (const [key, chunk] of Object.entries(chunks)) {
      await writeIfChanged(key, chunk);
    }
    await writeIfChanged(QUEUE_KEY, header);
    // After the commit, a failure must not make the engine keep its previous queue.
    const unusedKeys = [...storedValues.keys()].filter(
      (key) => isChunkKey(key) && !(key in chunks),
    );
    await Promise.allSettled(unusedKeys.map((key) => writeIfChanged(key, [])));
  }

  return { loadServerState, saveServerState, loadQueue, saveQueue };
}

function listShardKeys(name) {
  return Array.from(
    { length: COLLECTIONS[name].shardCount },
    (_, index) => `sync.${name}.${index}`,
  );
}

/** The last characters of a UUID are random. */
function hashId(id) {
  return [...id.slice(-4)].reduce((hash, character) => hash * 37 + character.charCodeAt(0), 0);
}

function getChunkKey(sequence) {
  return `${QUEUE_KEY}.${Math.floor(sequence / QUEUE_CHUNK_SIZE)}`;
}

function isChunkKey(key) {
  return key.startsWith(`${QUEUE_KEY}.`);
}

function listChunkKeys({ startSequence, endSequence }) {
  const length = endSequence - startSequence;
  return [...new Set(Array.from({ length }, (_, index) => getChunkKey(startSequence + index)))];
}

function countRows(rows) {
  return COLLECTION_NAMES.reduce((count, name) => count + rows[name].size, 0);
}
