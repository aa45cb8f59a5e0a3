import omitBy from "lodash/omitBy";
import pick from "lodash/pick";
import { v4 as generateUuid } from "uuid";

import { COLLECTIONS } from "./collections";

/**
 * @typedef {object} Change
 * @property {"ingredients" | "shoppingItems"} collection
 * @property {string} [id] To create a row, omit it or give a new one with every required field.
 * @property {object} fields Only the edited fields.
 * @property {object} [baseRow] The row to show the change on if the phone does not hold it.
 */

/** Returns the form of `change` that is queued. `timestamp` is in milliseconds. */
export function buildQueuedChange(change, { rows, ownerId, timestamp, sequence }) {
  const { collection, id = generateUuid() } = change;
  const updatedAt = new Date(timestamp).toISOString();
  const row = findRow(change, rows);
  const fields = omitBy(change.fields, (value) => value === undefined);
  if (fields.status) {
    fields.statusChangedAt ??= fields.status === "active" ? null : updatedAt;
  }
  const rowName = fields.name ?? row?.name;
  const metadata = { changeId: generateUuid(), sequence, collection, id, updatedAt, rowName };
  if (isCreation(change, row)) {
    // The server holds a deleted row of this ID if an earlier creation was undone.
    const baseRow = { ownerId, createdAt: updatedAt };
    return { ...metadata, fields: { deleted: false, ...fields }, baseRow };
  }
  return {
    ...metadata,
    fields: row ? completeFieldGroups(collection, fields, row) : fields,
    baseRow: change.baseRow,
  };
}

export function getNextSequence(queue) {
  return (queue.at(-1)?.sequence ?? -1) + 1;
}

/** @returns {import("@/api/schema").SyncChangeRequest} */
export function buildRequestChange({ changeId, collection, id, updatedAt, fields }) {
  return { changeId, collection, id, updatedAt, fields };
}

/** Returns the changes that revert `queuedChanges`, given the `rows` before them. */
export function buildUndoChanges(changes, queuedChanges, rows) {
  return queuedChanges.flatMap(({ collection, id, fields }, index) => {
    const row = findRow(changes[index], rows);
    if (isCreation(changes[index], row)) {
      return { collection, id, fields: { deleted: true } };
    }
    return row ? { collection, id, fields: pick(row, Object.keys(fields)), baseRow: row } : [];
  });
}

function findRow({ collection, id, baseRow }, rows) {
  return rows[collection].get(id) ?? baseRow;
}

function isCreation({ collection, id, fields }, row) {
  const isComplete = COLLECTIONS[collection].requiredFields.every((name) => name in fields);
  return !id || (isComplete && (!row || row.deleted));
}

/** A partial group could combine one device's quantity with another device's unit. */
function completeFieldGroups(collection, fields, row) {
  const editedGroups = COLLECTIONS[collection].fieldGroups.filter((group) =>
    group.some((name) => name in fields),
  );
  return { ...pick(row, editedGroups.flat()), ...fields };
}
