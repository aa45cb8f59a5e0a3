import { useMemo } from "react";

import { useReplica } from "@/contexts/SyncContext";
import { buildEntryHistory } from "@/sync/entryHistory";

/** Returns `{ entries, findEntryByName, findEntryByBarcode }`; see `buildEntryHistory`. */
export function useEntryHistory() {
  const ingredients = useReplica((state) => state.rows.ingredients);
  const pastEntries = useReplica((state) => state.pastEntries);
  return useMemo(
    () => buildEntryHistory([...ingredients.values()], pastEntries),
    [ingredients, pastEntries],
  );
}
