// The words in which people type an amount.

// `size` is the measure's amount in `unit`. Imperial measures are rounded to whole g or ml.
export const MEASURES = [
  { pattern: "g|gr|grams?|grammes?", unit: "g", size: 1 },
  { pattern: "kgs?|kilos?|kilograms?", unit: "kg", size: 1 },
  { pattern: "ml|millilit(?:re|er)s?", unit: "ml", size: 1 },
  { pattern: "cl", unit: "ml", size: 10 },
  { pattern: "l|ltrs?|lit(?:re|er)s?", unit: "l", size: 1 },
  { pattern: "pcs?|pieces?|x|×", unit: "pcs", size: 1 },
  { pattern: "dozen|doz", unit: "pcs", size: 12 },
  { pattern: "packs?|packets?|pks?", unit: "pack", size: 1 },
  // Tins, cans and jars stay in the name, because they change how long a food keeps.
  { pattern: "bags?|box(?:es)?|bunch(?:es)?|cartons?|punnets?|tubs?", unit: "pack", size: 1 },
  { pattern: "bottles?", unit: "pcs", size: 1 },
  { pattern: "lbs?|pounds?", unit: "g", size: 453.592, isImperial: true },
  { pattern: "oz|ounces?", unit: "g", size: 28.35, isImperial: true },
  { pattern: "fl\\.? ?oz", unit: "ml", size: 29.574, isImperial: true },
  { pattern: "pints?|pts?", unit: "ml", size: 568.261, isImperial: true },
  { pattern: "quarts?|qts?", unit: "ml", size: 946.353, isImperial: true },
  { pattern: "gallons?|gal", unit: "ml", size: 3785.41, isImperial: true },
].map((measure) => ({ ...measure, regex: new RegExp(`^(?:${measure.pattern})$`, "i") }));

// A phrase comes before any word that starts it, because the first match wins.
export const NUMBER_WORDS = {
  "half an": "0.5",
  "half a": "0.5",
  "a couple of": "2",
  "couple of": "2",
  "a few": "3",
  an: "1",
  a: "1",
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
