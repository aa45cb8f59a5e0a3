import { apiClient } from "./client";

// The server waits up to 55 s for a model server.
const SUGGEST_TIMEOUT_MS = 70_000;

/**
 * @param {import("./schema").SuggestionOptionsRequest} options
 * @returns {Promise<import("./schema").SuggestionOverview>}
 */
export async function suggestRecipes(options) {
  const response = await apiClient.post("/recipes/suggest", options, {
    timeout: SUGGEST_TIMEOUT_MS,
  });
  return response.data;
}

/** @returns {Promise<import("./schema").SuggestionOverview>} */
export async function fetchLatestSuggestion({ signal }) {
  const response = await apiClient.get("/recipes/latest", { signal });
  return response.data;
}

/** @returns {Promise<import("./schema").Recipe[]>} */
export async function fetchSavedRecipes({ signal }) {
  const response = await apiClient.get("/recipes/saved", { signal });
  return response.data;
}

/** @returns {Promise<import("./schema").Recipe>} */
export async function setRecipeSaved({ recipeId, saved }) {
  const response = await apiClient.put(`/recipes/${recipeId}/saved`, { saved });
  return response.data;
}
