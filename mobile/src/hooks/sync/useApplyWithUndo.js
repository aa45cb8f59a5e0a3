import { useCallback } from "react";

import { useFeedback } from "@/contexts/FeedbackContext";
import { useSyncEngine } from "@/contexts/SyncContext";

/**
 * Returns `applyWithUndo(changes, message, onUndone?)`, which shows `message` with Undo and
 * resolves to true, or shows the storage error and resolves to false.
 */
export function useApplyWithUndo() {
  const { applyChanges } = useSyncEngine();
  const { showSuccess, showError } = useFeedback();

  return useCallback(
    async (changes, message, onUndone) => {
      try {
        const undoChanges = await applyChanges(changes);
        showSuccess(message, { onUndo: () => undoChanges().then(onUndone).catch(showError) });
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [applyChanges, showSuccess, showError],
  );
}
