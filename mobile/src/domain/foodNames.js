const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'’]/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

// Both forms of a word get one stem: "cookie" and "cookies" become "cooky". The first match applies.
const STEM_RULES = [
  [/^soya$/, "soy"],
  [/(..)i(?:es|e|s)?$/, "$1y"],
  [/(lea|loa|hal)ves$/, "$1f"],
  [/(..o|ch|sh|ss|x)es?$/, "$1"],
  [/(..[^su])s$/, "$1"],
];

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(/&/g, " and ")
    .replace(SEPARATOR_PATTERN, " ")
    .trim();
}

/** Returns a comparison key that also ignores plurals. Mirrors the server's `normalize_name`. */
export function normalizeName(text) {
  return foldText(text).split(" ").map(stemWord).join(" ");
}

/** Returns what two spellings of one name share. A name of only punctuation is its own key. */
export function getNameKey(name) {
  return normalizeName(name) || name;
}

export function stemWord(word) {
  const rule = STEM_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}
