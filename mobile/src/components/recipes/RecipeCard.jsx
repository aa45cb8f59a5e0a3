import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconText } from "@/components/themed/IconText";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { hasDietConflict } from "@/domain/dietFacts";
import { matchRecipe } from "@/domain/recipeMatching";
import { describeAvailability, describeOwnedLines } from "@/domain/recipeText";

import { CardArt, describeRecipeArt } from "./RecipeArt";
import { RecipeFacts } from "./RecipeFacts";

export function RecipeCard({ recipe, usableIngredients, width }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const match = matchRecipe(recipe, usableIngredients, profile);
  const minutesText = translate("recipes.minutes", { count: recipe.minutes });
  const ownedText = describeOwnedLines(match);
  const availabilityText = describeAvailability(match);
  const conflictText = hasDietConflict(recipe, profile) && translate("recipes.diet.conflict");

  return (
    <Touchable
      label={[recipe.title, minutesText, ownedText, availabilityText, conflictText]
        .filter(Boolean)
        .join(". ")}
      background="surface"
      border="outlineVariant"
      onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
      style={[styles.card, { width }]}
    >
      <CardArt {...describeRecipeArt(recipe)} />
      <View style={styles.content}>
        <Text variant="titleLarge" numberOfLines={2}>
          {recipe.title}
        </Text>
        <RecipeFacts recipe={recipe} match={match} servingsText={recipe.servings} />
        {match.ownedLines.length > 0 && (
          <IconText
            icon="check-circle"
            iconColor="success"
            color="onSurface"
            numberOfLines={2}
            text={ownedText}
          />
        )}
        <IconText
          icon={match.missingLines.length > 0 ? "basket-plus-outline" : "basket-outline"}
          numberOfLines={2}
          text={availabilityText}
        />
        {conflictText && <IconText icon="alert" color="error" text={conflictText} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 20, overflow: "hidden" },
  content: { gap: 6, padding: 14 },
});
