import { COLLECTIONS, mapCollections } from "@/sync/collections";

import { buildProfile } from "./builders/profile";

/**
 * An in-memory `POST /sync` that applies changes in order of arrival. The merge rules are tested
 * against the real server, in e2e/syncConvergence.spec.js.
 *
 * `getChangeError(change)` returns an error body to reject the change.
 */
export function createSyncServer({ profile = buildProfile(), getChangeError, ...initialRows }) {
  const records = mapCollections(() => new Map());
  const membership = { householdId: profile.householdId, wasRemoved: false };
  const receivedChanges = [];
  let version = 0;

  function saveRow(collection, row) {
    version += 1;
    records[collection].set(row.id, { row, version });
  }

  function applyChange(change) {
    const { collection, id, updatedAt, fields } = change;
    receivedChanges.push(change);
    const error = getChangeError?.(change);
    if (error) {
      return { outcome: "rejected", error };
    }
    const row = records[collection].get(id)?.row ?? {
      ...COLLECTIONS[collection].defaults,
      ownerId: profile.id,
      createdAt: updatedAt,
    };
    saveRow(collection, { ...row, ...fields, id, updatedAt });
    return { outcome: "applied" };
  }

  function listRows(collection, sinceVersion = 0) {
    return [...records[collection].values()]
      .filter((record) => record.version > sinceVersion)
      .map((record) => record.row);
  }

  function handleSync({ since = null, changes = [] }) {
    const results = changes.map(applyChange);
    const [householdId, sinceVersion] = since?.split(".") ?? [];
    const isReset = householdId !== membership.householdId;
    return {
      ...membership,
      ...mapCollections((name) =>
        isReset
          ? listRows(name).filter(COLLECTIONS[name].isActive)
          : listRows(name, Number(sinceVersion)),
      ),
      isReset,
      since: `${membership.householdId}.${version}`,
      hasMore: false,
      results,
      serverTime: new Date().toISOString(),
    };
  }

  function removeFromHousehold() {
    Object.assign(membership, { householdId: "new-household", wasRemoved: true });
    Object.values(records).forEach((collectionRecords) => collectionRecords.clear());
  }

  mapCollections((name) => initialRows[name]?.forEach((row) => saveRow(name, row)));
  return { receivedChanges, handleSync, listRows, saveRow, removeFromHousehold };
}
