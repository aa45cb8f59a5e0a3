import { useMemo } from "react";

import { useToday } from "@/contexts/TodayContext";
import { listUsableIngredients } from "@/domain/recipeMatching";
import { useHouseholdListings } from "@/hooks/queries/sharing";
import { useIngredients } from "@/hooks/sync/rows";

/** Returns the stock that `matchRecipe` takes. */
export function useUsableIngredients() {
  const ingredients = useIngredients();
  const listings = useHouseholdListings();
  const today = useToday();
  return useMemo(
    () => listUsableIngredients(ingredients, today, listings),
    [ingredients, today, listings],
  );
}
