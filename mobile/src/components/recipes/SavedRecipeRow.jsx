import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/themed/IconButton";
import { ListRow } from "@/components/themed/ListRow";
import { joinDetails, translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { hasDietConflict } from "@/domain/dietFacts";
import { matchRecipe } from "@/domain/recipeMatching";
import { describeAvailability } from "@/domain/recipeText";
import { useRecipeSaving } from "@/hooks/recipes/useRecipeSaving";

import { RecipeTile } from "./RecipeArt";

export function SavedRecipeRow({ recipe, usableIngredients }) {
  const navigation = useNavigation();
  const { setSaved, isSaving } = useRecipeSaving();
  const statusText = describeStatus(recipe, usableIngredients, useProfile());

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          leading={<RecipeTile recipe={recipe} />}
          title={recipe.title}
          subtitle={joinDetails(
            translate("recipes.minutes", { count: recipe.minutes }),
            statusText,
          )}
          trailing={null}
          onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
        />
      </View>
      <IconButton
        label={translate("recipes.saved.remove", { title: recipe.title })}
        icon={isSaving ? "bookmark-outline" : "bookmark"}
        color="primary"
        disabled={isSaving}
        onPress={() => setSaved(recipe.id, false)}
      />
    </View>
  );
}

function describeStatus(recipe, usableIngredients, profile) {
  if (hasDietConflict(recipe, profile)) {
    return translate("recipes.diet.conflict");
  }
  const match = matchRecipe(recipe, usableIngredients, profile);
  const count = match.missingLines.length;
  return count > 0 ? translate("recipes.missingCount", { count }) : describeAvailability(match);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  link: { flex: 1 },
});
