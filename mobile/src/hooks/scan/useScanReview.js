import { useMutation } from "@tanstack/react-query";

import { translate } from "@/constants/i18n";
import { describeRows } from "@/domain/ingredientText";
import { buildDraftChanges, buildRowIngredient, reduceScanDraft } from "@/domain/scanReview";
import { useEntryContext } from "@/hooks/ingredientForm/useEntryContext";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

import { useScanDraft } from "./useScanDraft";

/** Connects the stored draft to its reducer and to the fridge. */
export function useScanReview({ onSaved }) {
  const { draft, setDraft } = useScanDraft();
  const context = useEntryContext();
  const applyWithUndo = useApplyWithUndo();

  function dispatchAction(action) {
    setDraft((currentDraft) => reduceScanDraft(currentDraft, action));
  }

  /** The draft is removed last, so that no moment exists at which the food is stored nowhere. */
  async function saveCheckedRows() {
    const changes = buildDraftChanges(draft, context);
    const subject = describeRows(changes.map((change) => change.fields));
    const message = translate("ingredientForm.added", { subject });
    if (await applyWithUndo(changes, message, () => setDraft(draft))) {
      onSaved();
      await setDraft(null);
    }
  }

  const save = useMutation({ mutationFn: saveCheckedRows });
  return {
    draft,
    isSaving: save.isPending,
    buildIngredient: (row) => buildRowIngredient(draft, row, context),
    toggleRow: (rowId) => dispatchAction({ type: "toggleRow", rowId }),
    editRow: (rowId, values, isChecked) =>
      dispatchAction({ type: "editRow", rowId, values, isChecked }),
    addRows: (values) => dispatchAction({ type: "addRows", values, today: context.today }),
    setPurchaseDate: (purchasedOn) => dispatchAction({ type: "setPurchaseDate", purchasedOn }),
    saveDraft: () => save.mutate(),
    discardDraft: () => setDraft(null),
  };
}
