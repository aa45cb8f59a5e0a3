import { RecipeDetailScreen } from "@/screens/recipes/RecipeDetailScreen";
import { SavedRecipesScreen } from "@/screens/recipes/SavedRecipesScreen";

export const RECIPES_ROUTES = {
  RecipeDetail: { component: RecipeDetailScreen, getId: ({ params }) => params.recipeId },
  SavedRecipes: { component: SavedRecipesScreen, path: "recipes/saved" },
};
