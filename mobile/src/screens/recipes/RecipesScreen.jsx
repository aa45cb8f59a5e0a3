import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { NoIngredientsState } from "@/components/recipes/NoIngredientsState";
import { SavedRecipesSection } from "@/components/recipes/SavedRecipesSection";
import { SuggestCard } from "@/components/recipes/SuggestCard";
import { SuggestionNotice } from "@/components/recipes/SuggestionNotice";
import { SuggestionResults } from "@/components/recipes/SuggestionResults";
import { translate } from "@/constants/i18n";
import { useSuggestions } from "@/hooks/recipes/useSuggestions";
import { useUsableIngredients } from "@/hooks/recipes/useUsableIngredients";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";

export function RecipesScreen() {
  const usableIngredients = useUsableIngredients();
  const suggestions = useSuggestions(usableIngredients);
  const { hasSynced } = useSyncStatus();

  return (
    <Screen header={<TabHeader title={translate("tabs.Recipes")} />}>
      {hasSynced && usableIngredients.length === 0 ? (
        <NoIngredientsState />
      ) : (
        <ScreenScrollView>
          <SuggestCard suggestions={suggestions} />
          <SuggestionNotice suggestions={suggestions} />
          <SuggestionResults suggestions={suggestions} usableIngredients={usableIngredients} />
          <SavedRecipesSection usableIngredients={usableIngredients} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
