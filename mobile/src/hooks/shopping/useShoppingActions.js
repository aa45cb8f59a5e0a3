import { useMemo } from "react";

import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSyncEngine } from "@/contexts/SyncContext";
import { describeRows } from "@/domain/ingredientText";
import { buildShoppingChanges, buildShoppingRemovals } from "@/domain/shoppingChanges";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

/** The result is stable, so that it does not re-render rows. */
export function useShoppingActions() {
  const { applyChanges } = useSyncEngine();
  const applyWithUndo = useApplyWithUndo();
  const { showError } = useFeedback();
  const { haptics } = useServices();

  return useMemo(
    () => ({
      // A second tap reverses this, so it shows no Undo.
      toggleItem(item) {
        haptics.signalSelection();
        applyChanges(buildShoppingChanges(item, { checked: !item.checked })).catch(showError);
      },
      updateItem(item, fields) {
        const message = translate("shopping.messages.updated", {
          subject: fields.name ?? item.name,
        });
        return applyWithUndo(buildShoppingChanges(item, fields), message);
      },
      removeItems(items) {
        const message = translate("shopping.messages.removed", { subject: describeRows(items) });
        return applyWithUndo(buildShoppingRemovals(items), message);
      },
    }),
    [applyChanges, applyWithUndo, showError, haptics],
  );
}
