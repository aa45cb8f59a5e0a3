// A row set has one `Map` of rows by ID per collection. These functions never mutate one, and keep
// the identity of every row and `Map` that does not change, so that React skips them.
import { shallow } from "zustand/vanilla/shallow";

import { COLLECTIONS, mapCollections } from "./collections";

export const EMPTY_ROWS = mapCollections(() => new Map());

/** Returns `serverRows` with the active rows of a sync response, and without its inactive ones. */
export function mergeResponseRows(serverRows, response) {
  return mapCollections((name) => {
    if (!response.isReset && response[name].length === 0) {
      return serverRows[name];
    }
    const rows = new Map(response.isReset ? [] : serverRows[name]);
    for (const row of response[name]) {
      if (COLLECTIONS[name].isActive(row)) {
        rows.set(row.id, row);
      } else {
        rows.delete(row.id);
      }
    }
    return rows;
  });
}

/** Returns `baseRows` with `queuedChanges` applied. The rows that they deactivate stay in it. */
export function applyQueuedChanges(baseRows, queuedChanges) {
  return mapCollections((name) => {
    const changes = queuedChanges.filter((change) => change.collection === name);
    if (changes.length === 0) {
      return baseRows[name];
    }
    const rows = new Map(baseRows[name]);
    for (const { id, fields, updatedAt, baseRow } of changes) {
      const row = rows.get(id) ?? (baseRow && { ...COLLECTIONS[name].defaults, ...baseRow });
      if (row) {
        rows.set(id, { ...row, ...fields, id, updatedAt });
      }
    }
    return rows;
  });
}

/** Returns a row set equal to `nextRows` that shares what it can with `previousRows`. */
export function reuseEqualRows(previousRows, nextRows) {
  return mapCollections((name) => {
    const rows = new Map();
    let isEqual = previousRows[name].size === nextRows[name].size;
    for (const [id, row] of nextRows[name]) {
      const previousRow = previousRows[name].get(id);
      const isRowEqual = shallow(previousRow, row);
      rows.set(id, isRowEqual ? previousRow : row);
      isEqual &&= isRowEqual;
    }
    return isEqual ? previousRows[name] : rows;
  });
}
