import { useMemo } from "react";

import { useReplica } from "@/contexts/SyncContext";
import { addPastEntries, isPastIngredient, sortNewestFirst } from "@/sync/pastEntries";

/** @returns {import("@/api/schema").PastEntry[]} Food that is gone, most recently finished first. */
export function useFinishedIngredients() {
  const ingredients = useReplica((state) => state.rows.ingredients);
  const pastEntries = useReplica((state) => state.pastEntries);
  return useMemo(() => {
    const unsyncedIngredients = [...ingredients.values()].filter(isPastIngredient);
    return sortNewestFirst(addPastEntries(pastEntries, unsyncedIngredients), "statusChangedAt");
  }, [ingredients, pastEntries]);
}
