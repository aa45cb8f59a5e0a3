import { useEffect, useMemo, useState } from "react";

import { useDigestsQuery, useMarkDigestsReadMutation } from "@/hooks/queries/alerts";
import { useIngredients } from "@/hooks/sync/rows";

/**
 * Returns the foods with `ingredientIds`, or else those of the inbox digest of `localDate`, which
 * it marks as read. With `ingredientIds` it needs no connection.
 */
export function useDigestFoods({ localDate, ingredientIds }) {
  const ingredients = useIngredients();
  // A food that is used up while the screen is open keeps its row.
  const [initialIngredients] = useState(ingredients);
  const query = useDigestsQuery();
  const { mutate: markRead } = useMarkDigestsReadMutation();
  const digest = query.data?.find((candidate) => candidate.localDate === localDate);
  const isUnread = digest?.read === false;

  useEffect(() => {
    if (isUnread) {
      markRead({ localDate });
    }
  }, [isUnread, localDate, markRead]);

  const selection = useMemo(() => {
    const digestFoods = digest?.ingredients ?? [];
    const ids = new Set(ingredientIds ?? digestFoods.map((food) => food.id));
    const knownFoods = [...initialIngredients, ...digestFoods, ...ingredients];
    const foodsById = new Map(knownFoods.map((food) => [food.id, food]));
    return {
      foods: [...ids].flatMap((id) => foodsById.get(id) ?? []),
      activeFoods: ingredients.filter((ingredient) => ids.has(ingredient.id)),
    };
  }, [digest, ingredientIds, ingredients, initialIngredients]);

  return { ...selection, query };
}
