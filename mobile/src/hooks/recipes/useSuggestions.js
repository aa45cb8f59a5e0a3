import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useToday } from "@/contexts/TodayContext";
import { useLatestSuggestionQuery, useSuggestMutation } from "@/hooks/queries/recipes";
import { useIsOnline } from "@/hooks/useIsOnline";

/**
 * The state of the Recipes tab. It suggests on arrival with one of two route parameters:
 * `ingredientId`, for dishes that all use that food, or `isForExpiringFood`.
 */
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

  const suggestForLink = useEffectEvent(() => {
    const { suggestion, recipes } = overview ?? {};
    const hasCurrentSuggestion =
      suggestion?.ingredientId === ingredientId &&
      suggestion.localDate === today &&
      recipes.length > 0;
    if (canSuggest && !hasCurrentSuggestion) {
      setPrioritiseExpiring(true);
      mutation.mutate({ prioritiseExpiring: true, ingredientId });
    }
  });
  const hasLink = ingredientId !== null || Boolean(params?.isForExpiringFood);
  // A stored overview can still have yesterday's quota.
  const isLinkReady = hasLink && !latestQuery.isFetching;
  const handledParamsRef = useRef(null);
  useEffect(() => {
    // Each navigation makes a new `params` object, and may use the quota once.
    if (isLinkReady && handledParamsRef.current !== params) {
      handledParamsRef.current = params;
      suggestForLink();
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
    requestSuggestion: () => mutation.mutate({ prioritiseExpiring, ingredientId }),
    prioritiseExpiring,
    setPrioritiseExpiring,
    requiredIngredient,
    clearRequiredIngredient: () => navigation.setParams({ ingredientId: undefined }),
  };
}
