import { useState } from "react";

import { useSyncEngine } from "@/contexts/SyncContext";

/** `isSyncing` ignores background syncs, so a spinner shows only when the user asked for one. */
export function useManualSync() {
  const { syncNow } = useSyncEngine();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync() {
    setIsSyncing(true);
    await syncNow();
    setIsSyncing(false);
  }

  return { isSyncing, startSync };
}
