import { parseQuantity, scaleQuantity } from "./quantity";

// `size` is the measure's amount in `unit`. Imperial measures are rounded to whole g or ml.
const MEASURES = [
  { pattern: "g|gr|grams?|grammes?", unit: "g", size: 1 },
  { pattern: "kgs?|kilos?|kilograms?", unit: "kg", size: 1 },
  { pattern: "ml|millilit(?:re|er)s?", unit: "ml", size: 1 },
  { pattern: "cl", unit: "ml", size: 10 },
  { pattern: "l|ltrs?|lit(?:re|er)s?", unit: "l", size: 1 },
  { pattern: "pcs?|pieces?|x|×", unit: "pcs", size: 1 },
  { pattern: "dozen|doz", unit: "pcs", size: 12 },
  { pattern: "packs?|packets?|pks?", unit: "pack", size: 1 },
  { pattern: "lbs?|pounds?", unit: "g", size: 453.592, isImperial: true },
  { pattern: "oz|ounces?", unit: "g", size: 28.35, isImperial: true },
  { pattern: "fl\\.? ?oz", unit: "ml", size: 29.574, isImperial: true },
  { pattern: "pints?|pts?", unit: "ml", size: 568.261, isImperial: true },
  { pattern: "quarts?|qts?", unit: "ml", size: 946.353, isImperial: true },
  { pattern: "gallons?|gal", unit: "ml", size: 3785.41, isImperial: true },
].map((measure) => ({ ...measure, regex: new RegExp(`^(?:${measure.pattern})$`, "i") }));

const NUMBER_WORDS = {
  "half an": "0.5",
  "half a": "0.5",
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
  twelve: "12",
};

const NUMERAL = "\\d+ \\d+/\\d+|(?:\\d+ ?)?[¼-¾⅐-⅞]|[.,]?\\d(?:[\\d.,/]*\\d)?";
const NUMBER = `${NUMERAL}|(?:${Object.keys(NUMBER_WORDS).join("|")})(?= )`;
const MEASURE = MEASURES.map(({ pattern }) => pattern).join("|");
const MULTIPLIER = "(?:(?<multiplier>[1-9]\\d?) ?[x×] ?)?";

// In order of precedence: "2 x 400 g of beans", "milk (2 l)", "6 eggs", "eggs x6", "eggs 6".
const ENTRY_PATTERNS = [
  `^${MULTIPLIER}(?<number>${NUMBER}) ?(?<measure>${MEASURE})\\.? (?:of )?(?<name>.+)$`,
  `^(?<name>.+?) \\(?${MULTIPLIER}(?<number>${NUMERAL}) ?(?<measure>${MEASURE})\\)?$`,
  `^(?<number>${NUMBER}) (?<name>.+)$`,
  `^(?<name>.+?) [x×] ?(?<number>${NUMERAL})$`,
  `^(?<name>.+?) \\(?(?<number>[1-9]\\d?)\\)?$`,
].map((source) => new RegExp(source, "i"));

// Names in which a number is not a count.
const NUMBERED_NAME_PATTERN =
  /^(?:00+ |(?:7|seven) up\b|(?:5|7|five|seven) spice|1000 island|(?:[3-5]|three|four|five) (?:bean|cheese) (?:salad|chill?i|soup|pizza|sauce))|\b(?:omega|size|stage|type|no\.?) \d+$/i;
const MEASURE_ONLY_PATTERN = new RegExp(`^(?:${MEASURE}|[\\d .,/]+)$`, "i");

// A comma separates entries, except between two digits and before a lone amount: "milk, 2 l".
const LIST_ENTRY_PATTERN = /(?:\d,(?=\d)|[^,;\n])+/g;
const AMOUNT_COMMA_PATTERN = new RegExp(
  `, +(?=(?:${NUMERAL}) ?(?:${MEASURE})? *(?:,(?!\\d)|[;\\n]|$))`,
  "gi",
);

// Twice the longest valid name; bounds the patterns' backtracking on pasted text.
const MAX_ENTRY_LENGTH = 120;

/**
 * Separates the amount from the name in text such as "6 eggs", "500g mince" or "milk 2 l".
 * An amount that cannot be read, such as "1,000 g", stays in `name` and sets `errorCode`.
 * @returns {{ name: string, quantity?: string, unit?: string, errorCode?: string }}
 */
export function parseQuickEntry(text) {
  const entry = text.trim().replace(/\s+/g, " ");
  const parts = entry.length <= MAX_ENTRY_LENGTH && matchEntry(entry);
  if (!parts) {
    return { name: entry };
  }
  const amount = parseAmount(parts);
  return { name: amount.errorCode ? entry : parts.name, ...amount };
}

/** Parses each entry of a list separated by commas, semicolons or line breaks. */
export function parseQuickEntryList(text) {
  const entries = text.replace(AMOUNT_COMMA_PATTERN, " ").match(LIST_ENTRY_PATTERN) ?? [];
  return entries.map(parseQuickEntry).filter(({ name }) => name !== "");
}

function matchEntry(entry) {
  const parts = ENTRY_PATTERNS.find((pattern) => pattern.test(entry))?.exec(entry).groups;
  if (!parts || MEASURE_ONLY_PATTERN.test(parts.name)) {
    return null;
  }
  return !parts.measure && NUMBERED_NAME_PATTERN.test(entry) ? null : parts;
}

function parseAmount({ number, measure = "pcs", multiplier = "1" }) {
  const parsed = parseQuantity(NUMBER_WORDS[number.toLowerCase()] ?? number);
  if (parsed.errorCode) {
    return parsed;
  }
  const { unit, size, isImperial } = MEASURES.find(({ regex }) => regex.test(measure));
  const total = scaleQuantity(parsed.quantity, size * Number(multiplier));
  // Parsing the total applies the range limits to it.
  const result = parseQuantity(isImperial ? Number(total).toFixed(0) : total);
  return result.errorCode ? result : { ...result, unit };
}
