import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { buildCollectedIngredient, isCollectedFrom } from "@/domain/collectedIngredient";
import { buildIngredientCreation } from "@/domain/ingredientChanges";
import { useIngredients } from "@/hooks/sync/rows";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

export function AddToFridgeButton({ listing }) {
  const navigation = useNavigation();
  const today = useToday();
  const applyWithUndo = useApplyWithUndo();
  const ingredient = useIngredients().find((candidate) => isCollectedFrom(candidate, listing));
  const addIngredient = useMutation({
    mutationFn: () =>
      applyWithUndo(
        [buildIngredientCreation(buildCollectedIngredient(listing, today))],
        translate("sharing.detail.addedToFridge", { title: listing.title }),
      ),
  });

  if (ingredient) {
    return (
      <Button
        label={translate("sharing.detail.showInFridge")}
        icon="check"
        variant="tonal"
        onPress={() => navigation.navigate("IngredientDetail", { ingredientId: ingredient.id })}
      />
    );
  }
  return (
    <Button
      label={translate("sharing.detail.addToFridge")}
      icon="fridge-outline"
      isLoading={addIngredient.isPending}
      onPress={() => addIngredient.mutate()}
    />
  );
}
