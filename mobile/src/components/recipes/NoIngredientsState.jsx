import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { FoodPicture } from "@/components/artwork/Artwork";
import { ButlerScene, Sticker } from "@/components/artwork/ButlerScene";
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
      illustration={
        <ButlerScene>
          <Sticker angle={-10} style={styles.leftSticker}>
            <FoodPicture name="carrot" size={34} />
          </Sticker>
          <Sticker angle={8} style={styles.rightSticker}>
            <FoodPicture name="egg" size={30} />
          </Sticker>
        </ButlerScene>
      }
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

const styles = StyleSheet.create({
  leftSticker: { top: "12%", right: "94%" },
  rightSticker: { top: "6%", left: "92%" },
});
