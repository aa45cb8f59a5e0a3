import { useNavigation } from "@react-navigation/native";

import { ButlerScene } from "@/components/artwork/ButlerScene";
import { AddFoodButtons } from "@/components/scan/AddFoodButtons";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useSavedRecipesQuery } from "@/hooks/queries/recipes";
import { useButlerLine } from "@/hooks/useButler";

export function NoIngredientsState() {
  const navigation = useNavigation();
  const { data: savedRecipes = [] } = useSavedRecipesQuery();
  return (
    <StateView
      illustration={<ButlerScene pictureNames={["carrot", "egg"]} />}
      title={translate("recipes.empty.title")}
      message={useButlerLine("recipes.empty.message")}
    >
      <AddFoodButtons />
      {savedRecipes.length > 0 && (
        <Button
          label={translate("recipes.saved.title")}
          icon="bookmark-outline"
          variant="text"
          onPress={() => navigation.navigate("SavedRecipes")}
        />
      )}
    </StateView>
  );
}
