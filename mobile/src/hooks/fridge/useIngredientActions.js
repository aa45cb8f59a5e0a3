import stubTrue from "lodash/stubTrue";
import { useMemo } from "react";

import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import {
  buildIngredientChange,
  buildRemainderChange,
  buildStatusChange,
} from "@/domain/ingredientChanges";
import { moveIngredient, openIngredient } from "@/domain/ingredientDates";
import { describeRows } from "@/domain/ingredientText";
import { formatQuantity } from "@/domain/quantity";
import { buildRepeatEntry } from "@/domain/shoppingChanges";
import { useAddToShoppingList } from "@/hooks/shopping/useAddToShoppingList";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

/**
 * Each action offers Undo and resolves to whether it was saved. `setOffers` receives the estimates
 * that moving or opening proposes for printed dates; see `useEstimateOffers`. `confirmRemoval` can
 * stop a removal; see `useListedFoodGuard`.
 */
export function useIngredientActions({ setOffers, confirmRemoval = stubTrue } = {}) {
  const applyWithUndo = useApplyWithUndo();
  const addToShoppingList = useAddToShoppingList();
  const today = useToday();

  return useMemo(() => {
    function applyChanges(changes, messageKey, ingredients, values) {
      const subject = describeRows(ingredients);
      return applyWithUndo(
        changes,
        translate(`fridge.messages.${messageKey}`, { subject, ...values }),
      );
    }

    function applyDateRule(ingredients, messageKey, applyRule) {
      const results = ingredients.map((ingredient) => ({ ingredient, ...applyRule(ingredient) }));
      setOffers(results.filter(({ offeredFields }) => offeredFields));
      const changes = results.map(({ ingredient, fields }) =>
        buildIngredientChange(ingredient, fields),
      );
      return applyChanges(changes, messageKey, ingredients);
    }

    return {
      async setStatus(ingredients, status) {
        const changes = ingredients.map((ingredient) => buildStatusChange(ingredient, status));
        return (await confirmRemoval(ingredients)) && applyChanges(changes, status, ingredients);
      },
      setRemainder(ingredient, remainder) {
        const change = buildRemainderChange(ingredient, remainder);
        const quantity = formatQuantity(remainder, ingredient.unit);
        return applyChanges([change], "remainder", [ingredient], { quantity });
      },
      async deleteIngredient(ingredient) {
        const change = buildIngredientChange(ingredient, { deleted: true });
        return (
          (await confirmRemoval([ingredient])) && applyChanges([change], "deleted", [ingredient])
        );
      },
      moveToStorage: (ingredients, storage) =>
        applyDateRule(ingredients, `moved.${storage}`, (row) =>
          moveIngredient(row, storage, today),
        ),
      markOpened: (ingredient) =>
        applyDateRule([ingredient], "opened", (row) => openIngredient(row, today)),
      acceptOffers(offers) {
        const changes = offers.map((offer) =>
          buildIngredientChange(offer.ingredient, offer.offeredFields),
        );
        const ingredients = offers.map((offer) => offer.ingredient);
        return applyChanges(changes, "estimated", ingredients);
      },
      buyAgain: (ingredients) => addToShoppingList(ingredients.map(buildRepeatEntry)),
    };
  }, [applyWithUndo, addToShoppingList, setOffers, confirmRemoval, today]);
}
