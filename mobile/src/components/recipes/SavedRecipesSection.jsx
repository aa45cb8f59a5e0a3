import { useNavigation } from "@react-navigation/native";

import { LoadingPlaceholder, PlaceholderRows } from "@/components/states/LoadingPlaceholder";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useSavedRecipesQuery } from "@/hooks/queries/recipes";

import { RetryNotice } from "./RetryNotice";
import { SavedRecipeRow } from "./SavedRecipeRow";

const PREVIEW_COUNT = 3;

export function SavedRecipesSection({ usableIngredients }) {
  const navigation = useNavigation();
  const query = useSavedRecipesQuery();
  const savedCount = query.data?.length ?? 0;

  if (query.isPending && query.isPaused) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={translate("recipes.saved.label")}
        trailing={
          savedCount > PREVIEW_COUNT && (
            <TextButton
              label={translate("recipes.saved.seeAll", { count: savedCount })}
              onPress={() => navigation.navigate("SavedRecipes")}
            />
          )
        }
      />
      <SavedRecipesPreview query={query} usableIngredients={usableIngredients} />
    </>
  );
}

function SavedRecipesPreview({ query, usableIngredients }) {
  if (query.isLoadingError) {
    return <RetryNotice error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return (
      <LoadingPlaceholder>
        <PlaceholderRows rowCount={2} />
      </LoadingPlaceholder>
    );
  }
  return (
    <RowCard dividerInset={66}>
      {query.data.length === 0 && (
        <ListRow
          icon="bookmark-outline"
          title={translate("recipes.saved.emptyTitle")}
          subtitle={translate("recipes.saved.emptyMessage")}
        />
      )}
      {query.data.slice(0, PREVIEW_COUNT).map((recipe) => (
        <SavedRecipeRow key={recipe.id} recipe={recipe} usableIngredients={usableIngredients} />
      ))}
    </RowCard>
  );
}
