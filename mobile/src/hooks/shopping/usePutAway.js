import { useState } from "react";

import { translate } from "@/constants/i18n";
import { describeRows } from "@/domain/ingredientText";
import { buildPutAwayChanges } from "@/domain/shoppingChanges";
import { useEntryContext } from "@/hooks/ingredientForm/useEntryContext";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

/** Disable the button while `isSaving`: a second call would replace the first one's Undo. */
export function usePutAway() {
  const { today, findEntryByName } = useEntryContext();
  const applyWithUndo = useApplyWithUndo();
  const [isSaving, setIsSaving] = useState(false);

  async function putAway(items) {
    setIsSaving(true);
    await applyWithUndo(
      buildPutAwayChanges(items, today, findEntryByName),
      translate("shopping.messages.putAway", { subject: describeRows(items) }),
    );
    setIsSaving(false);
  }

  return { putAway, isSaving };
}
