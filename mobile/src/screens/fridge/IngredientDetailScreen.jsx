import { useState } from "react";

import { IngredientDetail } from "@/components/fridge/IngredientDetail";
import { IngredientGoneState } from "@/components/ingredients/IngredientGoneState";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { useIngredient } from "@/hooks/sync/rows";

export function IngredientDetailScreen({ navigation, route }) {
  const activeIngredient = useIngredient(route.params.ingredientId);
  // Shown during the closing transition, in which the "gone" state would otherwise flash.
  const [removedIngredient, setRemovedIngredient] = useState(null);
  const ingredient = removedIngredient ?? activeIngredient;

  async function removeAndClose(applyRemoval) {
    if (removedIngredient) {
      return;
    }
    setRemovedIngredient(ingredient);
    if (await applyRemoval()) {
      navigation.goBack();
    } else {
      setRemovedIngredient(null);
    }
  }

  if (ingredient) {
    return <IngredientDetail ingredient={ingredient} onRemove={removeAndClose} />;
  }
  return (
    <Screen header={<StackHeader />}>
      <IngredientGoneState />
    </Screen>
  );
}
