import { useState } from "react";

import { AddIngredientForm } from "@/components/ingredientForm/AddIngredientForm";
import { EditIngredientForm } from "@/components/ingredientForm/EditIngredientForm";
import { IngredientGoneState } from "@/components/ingredients/IngredientGoneState";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { translate } from "@/constants/i18n";
import { useIngredient } from "@/hooks/sync/rows";

/** Edits `params.ingredientId`, or else adds food. `usePhotoPicker` supplies `params.draft`. */
export function IngredientFormScreen({ route }) {
  const { ingredientId, draft } = route.params ?? {};
  const storedIngredient = useIngredient(ingredientId);
  const [entry, setEntry] = useState({ index: 0, draft });

  if (!ingredientId) {
    // The key gives each entry a fresh form, and cancels a date scan of the previous one.
    return (
      <AddIngredientForm
        key={entry.index}
        draft={entry.draft}
        carriedValues={entry.carriedValues}
        onAddAnother={(carriedValues) => setEntry({ index: entry.index + 1, carriedValues })}
      />
    );
  }
  if (storedIngredient) {
    return <EditIngredientForm storedIngredient={storedIngredient} draft={draft} />;
  }
  return (
    <Screen
      background="surface"
      header={<StackHeader isModal title={translate("ingredientForm.editTitle")} />}
    >
      <IngredientGoneState />
    </Screen>
  );
}
