import { useSyncEngine } from "@/contexts/SyncContext";

/**
 * Both functions keep their identity. `applyChanges` rejects, having changed nothing, if the phone
 * cannot store the changes. `syncNow` never rejects.
 */
export function useSyncActions() {
  const { applyChanges, syncNow } = useSyncEngine();
  return { applyChanges, syncNow };
}
