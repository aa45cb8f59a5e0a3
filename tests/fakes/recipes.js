import { buildOverview } from "../builders/recipe";

const EMPTY_OVERVIEW = { suggestion: null, recipes: [], remainingCount: 10, dailyLimit: 10 };

/** Options of `renderApp`: `recipeOverview` and `savedRecipes`. */
export function installHandlers(api, { recipeOverview = EMPTY_OVERVIEW, savedRecipes = [] }) {
  api.onGet("/recipes/latest").reply(200, recipeOverview);
  api.onGet("/recipes/saved").reply(200, savedRecipes);
  api.onPost("/recipes/suggest").reply((request) => {
    const { id, ingredientId } = JSON.parse(request.data);
    return [200, buildOverview({ id, ingredientId })];
  });
}
