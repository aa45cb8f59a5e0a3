import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useSetRecipeSavedMutation } from "@/hooks/queries/recipes";

/** `setSaved(recipeId, saved)` reports its outcome in the snackbar, with Undo for a removal. */
export function useRecipeSaving() {
  const { mutateAsync, isPending } = useSetRecipeSavedMutation();
  const { showSuccess, showError } = useFeedback();

  // Callbacks passed to `mutate` would not run, because a removal unmounts the recipe's row.
  async function setSaved(recipeId, saved) {
    try {
      await mutateAsync({ recipeId, saved });
    } catch (error) {
      showError(error);
      return;
    }
    if (saved) {
      showSuccess(translate("recipes.saved.added"));
    } else {
      showSuccess(translate("recipes.saved.removed"), { onUndo: () => setSaved(recipeId, true) });
    }
  }

  return { setSaved, isSaving: isPending };
}
