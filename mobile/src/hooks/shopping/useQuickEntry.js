import { useState } from "react";

import { describeEntryErrors } from "@/domain/entryText";
import { EMPTY_ENTRY_VALUES } from "@/domain/entryValues";
import { parseQuickEntryList } from "@/domain/quickEntry";
import { useEntryHistory } from "@/hooks/sync/useEntryHistory";

import { useAddToShoppingList } from "./useAddToShoppingList";

/** The text of the shopping list's input. Text that is invalid, or that fails to save, is kept. */
export function useQuickEntry() {
  const [{ text, error }, setInput] = useState({ text: "" });
  const { findEntryByName } = useEntryHistory();
  const addToShoppingList = useAddToShoppingList();

  async function submitText(submittedText) {
    const values = { ...EMPTY_ENTRY_VALUES, name: submittedText, nameFormat: "list" };
    const message = describeEntryErrors(values).name;
    if (message) {
      setInput({ text: submittedText, error: message });
      return;
    }
    // Cleared before the save, so that the first letters of the next item are not erased.
    setInput({ text: "" });
    const entries = parseQuickEntryList(submittedText).map((entry) => ({
      ...entry,
      note: entry.dateText,
      previousEntry: findEntryByName(entry.name),
    }));
    // The list shows the newest item first, so adding in reverse keeps the typed order.
    if (!(await addToShoppingList(entries.reverse()))) {
      setInput({ text: submittedText });
    }
  }

  /** A final line break, typed or pasted, ends the entry. */
  function changeText(nextText) {
    if (!nextText.endsWith("\n")) {
      setInput({ text: nextText });
    } else if (nextText.trim() !== "") {
      submitText(nextText.trim());
    }
  }

  return { text, error, changeText, submitText };
}
