import { useCallback, useEffect, useRef } from "react";

import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { describeRows } from "@/domain/ingredientText";
import { formatQuantity } from "@/domain/quantity";
import { buildShoppingAdditions } from "@/domain/shoppingChanges";
import { useShoppingItems } from "@/hooks/sync/rows";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

/**
 * Returns a function that adds entries (see `buildShoppingAdditions`) with Undo, and resolves to
 * whether they are on the list.
 */
export function useAddToShoppingList() {
  const shoppingItems = useShoppingItems();
  const applyWithUndo = useApplyWithUndo();
  const { showInfo } = useFeedback();
  // A dependency on the list would re-render every Fridge row whenever the list changes.
  const latestItems = useRef(shoppingItems);
  useEffect(() => {
    latestItems.current = shoppingItems;
  }, [shoppingItems]);

  return useCallback(
    async (entries) => {
      const changes = buildShoppingAdditions(entries, latestItems.current);
      if (changes.length === 0) {
        showInfo(translate("shopping.messages.alreadyListed", { subject: describeRows(entries) }));
        return true;
      }
      return applyWithUndo(changes, describeAdditions(changes, latestItems.current));
    },
    [applyWithUndo, showInfo],
  );
}

function describeAdditions(changes, shoppingItems) {
  const items = changes.map(({ id, fields }) => ({
    ...shoppingItems.find((item) => item.id === id),
    ...fields,
  }));
  const [{ id, quantity, unit }] = items;
  const isSingleMerge = items.length === 1 && id !== undefined;
  return translate(isSingleMerge ? "shopping.messages.merged" : "shopping.messages.added", {
    subject: describeRows(items),
    quantity: formatQuantity(quantity, unit),
  });
}
