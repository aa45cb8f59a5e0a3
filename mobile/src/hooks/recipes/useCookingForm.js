import { useState } from "react";

import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { calculateRemainders } from "@/domain/recipeAmounts";
import {
  buildCookingChanges,
  buildLeftoversChange,
  listPacks,
  listUsedUpLines,
  parseRemainder,
} from "@/domain/recipeChanges";
import { buildShoppingAdditions } from "@/domain/shoppingChanges";
import { useShoppingItems } from "@/hooks/sync/rows";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

/** The state of "Mark cooked". `submitForm` applies all of its changes with a single Undo. */
export function useCookingForm(recipe, ownedLines) {
  const today = useToday();
  const shoppingItems = useShoppingItems();
  const applyWithUndo = useApplyWithUndo();
  const [editedTexts, setEditedTexts] = useState({});
  const [shouldRestock, setShouldRestock] = useState(true);
  const [leftoverPortionCount, setLeftoverPortionCount] = useState(0);
  const [isCooked, setIsCooked] = useState(false);

  const packs = listPacks(ownedLines);
  const texts = { ...calculateRemainders(ownedLines), ...editedTexts };
  const rows = packs.map((pack) => ({
    pack,
    hasOtherPacks: ownedLines.some((line) => line.packs.length > 1 && line.packs.includes(pack)),
    text: texts[pack.id],
    ...parseRemainder(texts[pack.id], pack),
  }));
  const remainders = Object.fromEntries(rows.map(({ pack, quantity }) => [pack.id, quantity]));
  const usedUpLines = listUsedUpLines(ownedLines, remainders);

  function buildChanges() {
    const changes = buildCookingChanges(recipe, packs, remainders);
    if (shouldRestock) {
      const entries = usedUpLines.map(({ packs: [{ name, foodId, category }] }) => ({
        name,
        foodId,
        category,
      }));
      changes.push(...buildShoppingAdditions(entries, shoppingItems));
    }
    if (leftoverPortionCount > 0) {
      changes.push(buildLeftoversChange(recipe, leftoverPortionCount, today));
    }
    return changes;
  }

  async function submitForm() {
    const message = translate("recipes.cooked.done");
    if (await applyWithUndo(buildChanges(), message, () => setIsCooked(false))) {
      setIsCooked(true);
      setEditedTexts({});
      setLeftoverPortionCount(0);
    }
  }

  return {
    rows,
    setRowText: (pack, text) => setEditedTexts({ ...editedTexts, [pack.id]: text }),
    isValid: rows.every((row) => !row.errorCode),
    usedUpPacks: packs.filter(({ id }) => remainders[id] === "0"),
    usedUpLines,
    shouldRestock,
    setShouldRestock,
    leftoverPortionCount,
    setLeftoverPortionCount,
    submitForm,
    isCooked,
  };
}
