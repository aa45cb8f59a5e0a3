import { useState } from "react";

import { EMPTY_ENTRY_VALUES, validateEntry } from "@/domain/entryValues";
import { getFieldErrorMessage } from "@/domain/errorText";
import { parseQuickEntryList } from "@/domain/quickEntry";
import { useEntryContext } from "@/hooks/ingredientForm/useEntryContext";

import { useAddToShoppingList } from "./useAddToShoppingList";

/** The text of the shopping list's input. Text that is invalid, or that fails to save, is kept. */
export function useQuickEntry() {
  const [{ text, error }, setInput] = useState({ text: "" });
  const { today, findEntryByName } = useEntryContext();
  const addToShoppingList = useAddToShoppingList();

  async function submitText(submittedText) {
    const values = { ...EMPTY_ENTRY_VALUES, name: submittedText, nameFormat: "list" };
    const errorCode = validateEntry(values, today).name;
    if (errorCode) {
      setInput({ text: submittedText, error: getFieldErrorMessage(errorCode) });
      return;
    }
    // Cleared before the save, so that the first letters of the next item are not erased.
    setInput({ text: "" });
    const entries = parseQuickEntryList(submittedText).map((entry) => ({
      ...entry,
      previousEntry: findEntryByName(entry.name),
    }));
    if (!(await addToShoppingList(entries))) {
      setInput({ text: submittedText });
    }
  }

  return { text, error, changeText: (nextText) => setInput({ text: nextText }), submitText };
}
