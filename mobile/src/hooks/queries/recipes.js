import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { v4 as generateUuid } from "uuid";

import {
  fetchLatestSuggestion,
  fetchSavedRecipes,
  setRecipeSaved,
  suggestRecipes,
} from "@/api/recipes";
import { PERSISTED_QUERY_OPTIONS } from "@/contexts/QueryProviders";
import { useSyncEngine } from "@/contexts/SyncContext";

const LATEST_QUERY_KEY = ["recipes", "latest"];
const SAVED_QUERY_KEY = ["recipes", "saved"];

export function useLatestSuggestionQuery() {
  return useQuery({
    queryKey: LATEST_QUERY_KEY,
    queryFn: fetchLatestSuggestion,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useSavedRecipesQuery() {
  return useQuery({
    queryKey: SAVED_QUERY_KEY,
    queryFn: fetchSavedRecipes,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Mutates with `{ prioritiseExpiring, ingredientId }`. */
export function useSuggestMutation() {
  const queryClient = useQueryClient();
  const { syncNow, statusStore } = useSyncEngine();
  const lastRequestRef = useRef(null);

  /** A request whose result never arrived keeps its ID, so repeating it uses no second quota. */
  function buildRequest(options) {
    const lastRequest = lastRequestRef.current;
    const isRetry =
      lastRequest?.ingredientId === options.ingredientId &&
      lastRequest.prioritiseExpiring === options.prioritiseExpiring &&
      lastRequest.id !== queryClient.getQueryData(LATEST_QUERY_KEY)?.suggestion?.id;
    return isRetry ? lastRequest : { id: generateUuid(), ...options };
  }

  return useMutation({
    async mutationFn(options) {
      // The server suggests from its own copy of the stock, which must have the queued edits.
      await syncNow();
      const syncError = statusStore.getState().error;
      if (syncError) {
        throw syncError;
      }
      lastRequestRef.current = buildRequest(options);
      return suggestRecipes(lastRequestRef.current);
    },
    async onSuccess(overview) {
      lastRequestRef.current = null;
      await queryClient.cancelQueries({ queryKey: LATEST_QUERY_KEY });
      queryClient.setQueryData(LATEST_QUERY_KEY, overview);
    },
    onError() {
      queryClient.invalidateQueries({ queryKey: LATEST_QUERY_KEY });
    },
  });
}

/** Mutates with `{ recipeId, saved }`. */
export function useSetRecipeSavedMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: setRecipeSaved,
    onSuccess(recipe) {
      queryClient.setQueryData(SAVED_QUERY_KEY, (savedRecipes = []) => {
        const otherRecipes = savedRecipes.filter(({ id }) => id !== recipe.id);
        return recipe.saved ? [recipe, ...otherRecipes] : otherRecipes;
      });
      queryClient.invalidateQueries({ queryKey: SAVED_QUERY_KEY });
    },
  });
}
