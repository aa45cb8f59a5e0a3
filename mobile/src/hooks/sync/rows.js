import { useMemo } from "react";

import { useReplica } from "@/contexts/SyncContext";
import { COLLECTIONS } from "@/sync/collections";

/** @returns {import("@/api/schema").Ingredient[]} The active ingredients, in no defined order. */
export function useIngredients() {
  return useActiveRows("ingredients");
}

/** @returns {import("@/api/schema").Ingredient | undefined} Undefined unless it is active. */
export function useIngredient(id) {
  const ingredient = useReplica((state) => state.rows.ingredients.get(id));
  return ingredient && COLLECTIONS.ingredients.isActive(ingredient) ? ingredient : undefined;
}

/** @returns {import("@/api/schema").ShoppingItem[]} In no defined order. */
export function useShoppingItems() {
  return useActiveRows("shoppingItems");
}

/** True while the row has a change that the server has not acknowledged. */
export function useIsPending(id) {
  return useReplica((state) => state.pendingIds.has(id));
}

function useActiveRows(collection) {
  const rows = useReplica((state) => state.rows[collection]);
  return useMemo(
    () => [...rows.values()].filter(COLLECTIONS[collection].isActive),
    [rows, collection],
  );
}
