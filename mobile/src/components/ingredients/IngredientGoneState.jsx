import { useNavigation } from "@react-navigation/native";

import { EmptyListState } from "@/components/lists/EmptyListState";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";

/** Replaces the content of a screen whose ingredient is not active. */
export function IngredientGoneState() {
  const navigation = useNavigation();
  const line = useButlerLine("fridge.detail.gone.line");
  return (
    <EmptyListState>
      <StateView pose="searching" title={translate("fridge.detail.gone.title")} message={line}>
        <Button
          label={translate("fridge.detail.gone.action")}
          onPress={() => navigation.popTo("Tabs", { screen: "Fridge" })}
        />
      </StateView>
    </EmptyListState>
  );
}
