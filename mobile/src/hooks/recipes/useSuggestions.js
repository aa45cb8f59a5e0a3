import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useToday } from "@/contexts/TodayContext";
import { useLatestSuggestionQuery, useSuggestMutation } from "@/hooks/queries/recipes";
import { useIsOnline } from "@/hooks/useIsOnline";

/** The state of the Recipes tab. Its `ingredientId` parameter asks for dishes that use that food. */
export function useSuggestions(usableIngredients) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();
  const isOnline = useIsOnline();
  const latestQuery = useLatestSuggestionQuery();
  const mutation = useSuggestMutation();
  const [prioritiseExpiring, setPrioritiseExpiring] = useState(true);

  const { data: overview, refetch } = latestQuery;
  const requiredIngredient = usableIngredients.find(({ id }) => id === params?.ingredientId);
  const ingredientId = requiredIngredient?.id ?? null;
  const canSuggest = isOnline && overview?.remainingCount !== 0;

  function requestSuggestion() {
    mutation.mutate({ prioritiseExpiring, ingredientId });
  }

  const suggestForLinkedIngredient = useEffectEvent(() => {
    const { suggestion, recipes } = overview ?? {};
    const hasCurrentSuggestion =
      suggestion?.ingredientId === ingredientId &&
      suggestion.localDate === today &&
      recipes.length > 0;
    if (canSuggest && !hasCurrentSuggestion) {
      requestSuggestion();
    }
  });
  const isLinkReady = ingredientId !== null && !latestQuery.isLoading;
  const handledParamsRef = useRef(null);
  useEffect(() => {
    // Each navigation makes a new `params` object, and may use the quota once.
    if (isLinkReady && handledParamsRef.current !== params) {
      handledParamsRef.current = params;
      suggestForLinkedIngredient();
    }
  }, [isLinkReady, params]);

  // The quota restarts at midnight.
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, today]);

  return {
    latestQuery,
    isSuggesting: mutation.isPending,
    error: mutation.error,
    canSuggest,
    requestSuggestion,
    prioritiseExpiring,
    setPrioritiseExpiring,
    requiredIngredient,
    clearRequiredIngredient: () => navigation.setParams({ ingredientId: undefined }),
  };
}
