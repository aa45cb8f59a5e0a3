import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DetailScreen } from "@/components/layout/DetailScreen";
import { MarkCookedSheet } from "@/components/recipes/MarkCookedSheet";
import { describeRecipeArt, DishArt } from "@/components/recipes/RecipeArt";
import { RecipeFacts } from "@/components/recipes/RecipeFacts";
import { RecipeIngredients } from "@/components/recipes/RecipeIngredients";
import { RecipeMethod } from "@/components/recipes/RecipeMethod";
import { RecipeWarnings } from "@/components/recipes/RecipeWarnings";
import { Button } from "@/components/themed/Button";
import { Card } from "@/components/themed/Card";
import { IconText } from "@/components/themed/IconText";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { scaleRecipe } from "@/domain/recipeAmounts";
import { listAllergens, matchRecipe } from "@/domain/recipeMatching";
import { formatAllergens } from "@/domain/recipeText";
import { useCookingForm } from "@/hooks/recipes/useCookingForm";
import { useRecipe } from "@/hooks/recipes/useRecipe";
import { useRecipeSaving } from "@/hooks/recipes/useRecipeSaving";
import { useUsableIngredients } from "@/hooks/recipes/useUsableIngredients";

export function RecipeDetailScreen({ route }) {
  const { recipe: baseRecipe, isSaved } = useRecipe(route.params.recipeId);
  const [servings, setServings] = useState(baseRecipe.servings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recipe = scaleRecipe(baseRecipe, servings);
  const match = matchRecipe(recipe, useUsableIngredients(), useProfile());
  const cookingForm = useCookingForm(recipe, match.ownedLines);

  return (
    <DetailScreen
      title={recipe.title}
      hero={<DishArt {...describeRecipeArt(recipe)} />}
      footer={
        <RecipeActions
          recipe={recipe}
          isSaved={isSaved}
          isCooked={cookingForm.isCooked}
          onMarkCooked={() => setIsSheetOpen(true)}
        />
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="headlineSmall">
          {recipe.title}
        </Text>
        <RecipeFacts
          recipe={recipe}
          match={match}
          servingsText={translate("recipes.detail.serves", { count: servings })}
        />
      </View>
      <RecipeWarnings recipe={recipe} ownedLines={match.ownedLines} />
      <RecipeIngredients recipe={recipe} match={match} onChangeServings={setServings} />
      <RecipeMethod steps={recipe.steps} />
      <AllergenNote allergens={listAllergens(recipe, match)} />
      {isSheetOpen && <MarkCookedSheet form={cookingForm} onClose={() => setIsSheetOpen(false)} />}
    </DetailScreen>
  );
}

function AllergenNote({ allergens }) {
  const text = translate("recipes.detail.allergens", {
    count: allergens.length,
    names: formatAllergens(allergens),
  });
  return (
    <Card>
      <IconText icon="information-outline" text={text} />
    </Card>
  );
}

function RecipeActions({ recipe, isSaved, isCooked, onMarkCooked }) {
  const { setSaved, isSaving } = useRecipeSaving();
  return (
    <View style={styles.actions}>
      <Button
        label={translate(isSaved ? "recipes.saved.label" : "common.save")}
        icon={isSaved ? "bookmark" : "bookmark-outline"}
        variant="tonal"
        isLoading={isSaving}
        onPress={() => setSaved(recipe.id, !isSaved)}
      />
      <Button
        label={translate(isCooked ? "recipes.detail.cookAgain" : "recipes.detail.markCooked")}
        icon={isCooked ? "repeat" : "check"}
        variant={isCooked ? "tonal" : "filled"}
        onPress={onMarkCooked}
        style={styles.mainAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, paddingHorizontal: 4 },
  actions: { flexDirection: "row", gap: 10 },
  mainAction: { flex: 1 },
});
