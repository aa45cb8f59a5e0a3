import { useStore } from "zustand";

import { useReplica, useSyncEngine } from "@/contexts/SyncContext";

/**
 * `hasSynced` is false until this phone has received the household's rows once. `error` is why the
 * last sync failed, or null.
 */
export function useSyncStatus() {
  const { isSyncing, error } = useStore(useSyncEngine().statusStore);
  const hasSynced = useReplica((state) => state.checkpoint.householdId !== null);
  const pendingCount = useReplica((state) => state.queue.length);
  return { hasSynced, pendingCount, isSyncing, error };
}
