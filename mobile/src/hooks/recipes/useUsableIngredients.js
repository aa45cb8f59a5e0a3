import { useMemo } from "react";

import { useToday } from "@/contexts/TodayContext";
import { listUsableIngredients } from "@/domain/recipeMatching";
import { useIngredients } from "@/hooks/sync/rows";

/** Returns the stock that `matchRecipe` takes. */
export function useUsableIngredients() {
  const ingredients = useIngredients();
  const today = useToday();
  return useMemo(() => listUsableIngredients(ingredients, today), [ingredients, today]);
}
