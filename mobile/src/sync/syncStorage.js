import groupBy from "lodash/groupBy";
import { shallow } from "zustand/vanilla/shallow";

import { COLLECTION_NAMES, COLLECTIONS } from "./collections";
import { INITIAL_STORED_STATE } from "./state";

const CHECKPOINT_KEY = "sync.checkpoint";
const CLOCK_KEY = "sync.clock";
const PAST_ENTRIES_KEY = "sync.pastEntries";
const QUEUE_KEY = "sync.queue";
const QUEUE_CHUNK_SIZE = 100;
const EMPTY_QUEUE_HEADER = { startSequence: 0, endSequence: 0, rejections: [] };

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

  async function readValue(key, defaultValue) {
    const value = (await accountStorage.readValue(key)) ?? defaultValue;
    storedValues.set(key, value);
    return value;
  }

  async function readLists(keys) {
    const lists = await Promise.all(keys.map((key) => readValue(key, [])));
    return lists.flat();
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
      const rows = await readLists(listShardKeys(name));
      serverRows[name] = new Map(rows.map((row) => [row.id, row]));
    }
    const clock = await readValue(CLOCK_KEY, INITIAL_STORED_STATE.clock);
    const pastEntries = await readValue(PAST_ENTRIES_KEY, []);
    const { rowCount, ...checkpoint } = await readValue(
      CHECKPOINT_KEY,
      INITIAL_STORED_STATE.checkpoint,
    );
    // An interrupted sign-out can remove rows and leave the cursor, which would never resend them.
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

  async function loadQueue() {
    const header = await readValue(QUEUE_KEY, EMPTY_QUEUE_HEADER);
    const changes = await readLists(listChunkKeys(header));
    const queue = changes.filter(
      ({ sequence }) => sequence >= header.startSequence && sequence < header.endSequence,
    );
    return { queue, rejections: header.rejections };
  }

  /** The header commits: changes outside its range of sequence numbers are never loaded. */
  async function saveQueue({ queue, rejections }) {
    const startSequence = queue[0]?.sequence ?? 0;
    const header = { startSequence, endSequence: startSequence + queue.length, rejections };
    const previousKeys = listChunkKeys(storedValues.get(QUEUE_KEY));
    const chunks = groupBy(queue, (change) => getChunkKey(change.sequence));
    for (const [key, chunk] of Object.entries(chunks)) {
      await writeIfChanged(key, chunk);
    }
    await writeIfChanged(QUEUE_KEY, header);
    // After the commit, a failure must not make the engine keep its previous queue.
    const unusedKeys = previousKeys.filter((key) => !(key in chunks));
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

function listChunkKeys({ startSequence, endSequence }) {
  const length = endSequence - startSequence;
  return [...new Set(Array.from({ length }, (_, index) => getChunkKey(startSequence + index)))];
}

function countRows(rows) {
  return COLLECTION_NAMES.reduce((count, name) => count + rows[name].size, 0);
}
