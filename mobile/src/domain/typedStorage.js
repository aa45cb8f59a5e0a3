const STORAGE_BY_WORD = {
  fridge: "fridge",
  freezer: "freezer",
  pantry: "pantry",
  cupboard: "pantry",
};
const WORD = Object.keys(STORAGE_BY_WORD).join("|");
// "in the freezer", "(freezer)" or a final ", freezer"; but not "fridge cake" or "in freezer bags".
const STORAGE_PATTERN = new RegExp(
  `(?:,? in (?:the |my )?| \\((?=\\w+\\))|, (?=\\w+$))(${WORD})\\b\\)?(?! bag)`,
  "i",
);

/**
 * Separates a storage place from the food that precedes it: "chicken in the freezer".
 * @returns {{ rest: string, storage?: string }}
 */
export function splitStorage(text) {
  const match = STORAGE_PATTERN.exec(text);
  if (!match) {
    return { rest: text };
  }
  return { rest: text.replace(match[0], ""), storage: STORAGE_BY_WORD[match[1].toLowerCase()] };
}

/** True if `text` is only a storage place: "freezer", "in the fridge". */
export function isStorageText(text) {
  return splitStorage(`, ${text}`).rest === "";
}
