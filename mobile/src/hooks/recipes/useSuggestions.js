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

  const answerLink = useEffectEvent(() => {
    const { suggestion, recipes } = overview ?? {};
    const isAnswered =
      suggestion?.ingredientId === ingredientId &&
      suggestion.localDate === today &&
      recipes.length > 0;
    if (canSuggest && !isAnswered) {
      requestSuggestion();
    }
  });
  const isLinkReady = ingredientId !== null && !latestQuery.isLoading;
  const answeredParamsRef = useRef(null);
  useEffect(() => {
    // Each navigation makes a new `params` object, and may use the quota once.
    if (isLinkReady && answeredParamsRef.current !== params) {
      answeredParamsRef.current = params;
      answerLink();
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
