import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { SavedRecipeRow } from "@/components/recipes/SavedRecipeRow";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { CardSlice } from "@/components/themed/Card";
import { translate } from "@/constants/i18n";
import { useSavedRecipesQuery } from "@/hooks/queries/recipes";
import { useUsableIngredients } from "@/hooks/recipes/useUsableIngredients";

export function SavedRecipesScreen() {
  const query = useSavedRecipesQuery();
  return (
    <Screen header={<StackHeader title={translate("recipes.saved.title")} />}>
      {query.data ? (
        <SavedRecipeList recipes={query.data} />
      ) : (
        <QueryFallback query={query} offlineMessage={translate("recipes.saved.offline")} />
      )}
    </Screen>
  );
}

function SavedRecipeList({ recipes }) {
  const navigation = useNavigation();
  const usableIngredients = useUsableIngredients();

  if (recipes.length === 0) {
    return (
      <StateView
        icon="bookmark-outline"
        title={translate("recipes.saved.emptyTitle")}
        message={translate("recipes.saved.emptyMessage")}
      >
        <Button
          label={translate("recipes.saved.findRecipe")}
          onPress={() => navigation.popTo("Tabs", { screen: "Recipes" })}
        />
      </StateView>
    );
  }
  return (
    <FlashList
      data={recipes}
      keyExtractor={(recipe) => recipe.id}
      // A recipe that Undo restores is inserted first, where the default would keep it off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === recipes.length - 1}>
          <SavedRecipeRow recipe={item} usableIngredients={usableIngredients} />
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 72 },
});
