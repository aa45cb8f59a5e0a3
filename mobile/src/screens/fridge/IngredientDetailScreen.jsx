import { useState } from "react";

import { IngredientDetail } from "@/components/fridge/IngredientDetail";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { EmptyListState } from "@/components/lists/EmptyListState";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useIngredient } from "@/hooks/sync/rows";
import { useButlerLine } from "@/hooks/useButler";

export function IngredientDetailScreen({ navigation, route }) {
  const activeIngredient = useIngredient(route.params.ingredientId);
  // Shown during the closing transition, in which the "gone" state would otherwise flash.
  const [removedIngredient, setRemovedIngredient] = useState(null);
  const ingredient = removedIngredient ?? activeIngredient;
  const goneLine = useButlerLine("fridge.detail.gone.line");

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
      <EmptyListState>
        <StateView
          pose="searching"
          title={translate("fridge.detail.gone.title")}
          message={goneLine}
        >
          <Button
            label={translate("fridge.detail.gone.action")}
            onPress={() => navigation.popTo("Tabs", { screen: "Fridge" })}
          />
        </StateView>
      </EmptyListState>
    </Screen>
  );
}
