// The words in which people type an amount.

// `size` is the measure's amount in `unit`. Imperial measures are rounded to whole g or ml.
export const MEASURES = [
  { pattern: "g|gr|gr?ms?|grams?|grammes?", unit: "g", size: 1 },
  { pattern: "kgs?|kilos?|kilograms?", unit: "kg", size: 1 },
  { pattern: "mls?|millilit(?:re|er)s?", unit: "ml", size: 1 },
  { pattern: "cl", unit: "ml", size: 10 },
  { pattern: "dl", unit: "ml", size: 100 },
  { pattern: "l|ltr?s?|lit(?:re|er)s?", unit: "l", size: 1 },
  { pattern: "pcs?|pieces?|ct|count", unit: "pcs", size: 1 },
  { pattern: "dozen|doz", unit: "pcs", size: 12 },
  { pattern: "packs?|packets?|pkt?s?", unit: "pack", size: 1 },
  { pattern: "bags?|box(?:es)?|bunch(?:es)?|cartons?|punnets?|tubs?", unit: "pack", size: 1 },
  { pattern: "bottles?|loaf|loaves|heads?", unit: "pcs", size: 1 },
  { pattern: "lbs?|pounds?", unit: "g", size: 453.592, isImperial: true },
  { pattern: "oz|ounces?", unit: "g", size: 28.35, isImperial: true },
  { pattern: "fl\\.? ?oz", unit: "ml", size: 29.574, isImperial: true },
  { pattern: "pints?|pts?", unit: "ml", size: 568.261, isImperial: true },
  { pattern: "quarts?|qts?", unit: "ml", size: 946.353, isImperial: true },
  { pattern: "gallons?|gal", unit: "ml", size: 3785.41, isImperial: true },
].map((measure) => ({ ...measure, regex: new RegExp(`^(?:${measure.pattern})$`, "i") }));

export const NUMBER_WORDS = {
  quarter: "0.25",
  half: "0.5",
  an: "1",
  a: "1",
  couple: "2",
  few: "3",
  one: "1",
  two: "2",
  three: "3",
  four: "4",
  five: "5",
  six: "6",
  seven: "7",
  eight: "8",
  nine: "9",
  ten: "10",
  eleven: "11",
  twelve: "12",
};

// Sources for regular expressions.
export const NUMERAL = "\\d+[ -]\\d+/\\d+|(?:\\d+ ?)?[¼-¾⅐-⅞]|(?!0\\d)[.,]?\\d(?:[\\d.,/]*\\d)?";
export const NUMBER_WORD = `(?:${Object.keys(NUMBER_WORDS).join("|")})\\b`;
export const MEASURE = MEASURES.map(({ pattern }) => pattern).join("|");
// These stay in the name, because they say what is counted or change how long a food keeps.
export const PORTION =
  "(?:tin|can|jar|pot|cup|slice|fillet|rasher|bulb|clove|stick|roll|block|bar|portion)s?";
