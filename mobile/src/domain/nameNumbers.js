// Numbers that are no amount: "12 inch pizza", "five spice", "80/20 mince", "A2 milk".
const NAME_NUMBER = [
  "[£$€][\\d.,]+",
  '[\\d.,]+(?: ?%|")',
  "\\d+[ -]?(?:inch|cm|mg|ply|percent|(?:day|week|month|year|minute)s?)\\b",
  "\\b(?:\\d|three|four|five|seven)[ -]?(?:up|spice|grain|seed)\\b",
  "\\b(?:[3-5]|three|four|five)[ -](?:bean|cheese) (?:salad|chill?i|soup|pizza|sauce)",
  "\\b(?:\\d[ -](?:in|for)[ -]1|1000 island|00|0\\.0)\\b(?![\\d.])",
  "\\b(?:half[ -](?:fat|baked|price|eaten|used)|quarter pounders?)\\b",
  "\\b(?:omega|size|stage|type|factor|spf|no\\.?)[ -]?\\d+\\b",
  "\\b[5-9]\\d[/:]\\d\\d?\\b",
  "(?:\\b[a-wyz]\\.?|#)\\d+\\b",
  "(?<= )(?:1[6-9]|20)\\d\\d$",
].join("|");
const LEADING_NAME_NUMBER_PATTERN = new RegExp(`^(?:${NAME_NUMBER})`, "i");
const NAME_NUMBER_PATTERN = new RegExp(NAME_NUMBER, "gi");
const UNREAD_NUMBER_PATTERN =
  /[\d¼-¾⅐-⅞]|\bdozen\b|^(?:and|or|hundred|(?:twen|thir|fou?r|fif|six|seven|eigh|nine)(?:teen|ty))\b/i;

export function startsWithNameNumber(text) {
  return LEADING_NAME_NUMBER_PATTERN.test(text);
}

/** True if `name` has a number, outside quotation marks, that may have been meant as an amount. */
export function hasUnreadNumber(name) {
  return UNREAD_NUMBER_PATTERN.test(name.replace(/^".*"/, "").replace(NAME_NUMBER_PATTERN, ""));
}
