import { useState } from "react";

import { useLatestSuggestionQuery, useSavedRecipesQuery } from "@/hooks/queries/recipes";

/**
 * Returns a suggested or saved recipe. It must be in one of the two lists on the first render, and
 * is then kept, so that it stays open when the user unsaves it.
 */
export function useRecipe(recipeId) {
  const { data: overview } = useLatestSuggestionQuery();
  const { data: savedRecipes = [] } = useSavedRecipesQuery();
  const hasId = ({ id }) => id === recipeId;
  const [recipe] = useState(() => savedRecipes.find(hasId) ?? overview.recipes.find(hasId));
  return { recipe, isSaved: savedRecipes.some(hasId) };
}
