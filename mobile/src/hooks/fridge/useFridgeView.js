import { useMemo, useState } from "react";

import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { filterIngredients, groupIngredients } from "@/domain/fridgeList";
import { searchIngredients } from "@/domain/ingredientSearch";
import { useKeySet } from "@/hooks/useKeySet";

/** The search text, filter and collapsed groups of the Fridge tab, and the groups they produce. */
export function useFridgeView(ingredients) {
  const today = useToday();
  const { leadDays } = useProfile();
  const [{ query, filter }, setCriteria] = useState({ query: "", filter: "all" });
  const collapsedGroups = useKeySet();

  const rowsByFilter = useMemo(
    () => filterIngredients(searchIngredients(ingredients, query), today, leadDays),
    [ingredients, query, today, leadDays],
  );
  const groups = useMemo(
    () => groupIngredients(rowsByFilter[filter], today, leadDays),
    [rowsByFilter, filter, today, leadDays],
  );

  function updateCriteria(changes) {
    setCriteria((criteria) => ({ ...criteria, ...changes }));
    // A collapsed group would hide its results.
    collapsedGroups.replaceKeys([]);
  }

  return {
    query,
    filter,
    rowsByFilter,
    groups,
    collapsedGroups,
    setQuery: (nextQuery) => updateCriteria({ query: nextQuery }),
    setFilter: (nextFilter) => updateCriteria({ filter: nextFilter }),
  };
}
