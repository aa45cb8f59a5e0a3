import { MEASURES, NUMBER_WORDS } from "./amountWords";
import { findFood } from "./foodIndex";
import { matchFood } from "./foodMatching";
import { getBaseUnit, parseQuantity, scaleQuantity } from "./quantity";

const NUMERAL = "\\d+ \\d+/\\d+|(?:\\d+ ?)?[¼-¾⅐-⅞]|[.,]?\\d(?:[\\d.,/]*\\d)?";
const NUMBER = `${NUMERAL}|(?:${Object.keys(NUMBER_WORDS).join("|")})(?= )`;
const MEASURE = MEASURES.map(({ pattern }) => pattern).join("|");
const MULTIPLIER = "(?:(?<multiplier>[1-9]\\d?) ?[x×] ?)?";

// In order of precedence: "2 x 400 g of beans", "milk (2 l)", "pint of milk", "dozen eggs",
// "6 eggs", "6eggs", "eggs x6", "eggs 6".
const ENTRY_PATTERNS = [
  `^${MULTIPLIER}(?<number>${NUMBER}) ?(?<measure>${MEASURE})\\.? (?:of )?(?<name>.+)$`,
  `^(?<name>.+?) \\(?${MULTIPLIER}(?<number>${NUMERAL}) ?(?<measure>${MEASURE})\\)?$`,
  `^(?<measure>${MEASURE}) of (?<name>.+)$`,
  `^(?<measure>dozen) (?<name>.+)$`,
  `^(?<number>${NUMBER}) (?<name>.+)$`,
  `^(?<number>[1-9]\\d?)(?<name>[a-z]{3}.*)$`,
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

// What a pasted or dictated list puts around an entry: "- milk", "and bread."
const LIST_DECORATION_PATTERN = /^(?:[-–•*&+]|and) +|[.!]{1,3}$/gi;
const CONJUNCTION_PATTERN = / (?:and|&|\+) /i;

// From this number on, "500 mince" is a weight or a volume and not a count.
const MIN_IMPLICIT_MEASURE = 100;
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

/** Parses each entry of a list separated by commas, semicolons, line breaks or "and". */
export function parseQuickEntryList(text) {
  const entries = text.replace(AMOUNT_COMMA_PATTERN, " ").match(LIST_ENTRY_PATTERN) ?? [];
  return entries
    .map((entry) => entry.trim().replace(LIST_DECORATION_PATTERN, ""))
    .flatMap(parseConjoinedEntries)
    .filter(({ name }) => name !== "");
}

/** "Milk and 6 eggs" is two entries. "Mac and cheese" and "lentil and tomato soup" are one each. */
function parseConjoinedEntries(text) {
  const wholeEntry = parseQuickEntry(text);
  const entries = text.split(CONJUNCTION_PATTERN).map(parseQuickEntry);
  const foods = entries.map(({ name }) => findFood(name));
  const isList =
    foods.every(Boolean) && foods.at(-1).category !== "cooked" && !findFood(wholeEntry.name);
  return isList ? entries : [wholeEntry];
}

function matchEntry(entry) {
  const parts = ENTRY_PATTERNS.find((pattern) => pattern.test(entry))?.exec(entry).groups;
  if (!parts || MEASURE_ONLY_PATTERN.test(parts.name)) {
    return null;
  }
  return !parts.measure && NUMBERED_NAME_PATTERN.test(entry) ? null : parts;
}

function parseAmount({ name, number = "1", measure = inferUnit(name, number), multiplier = "1" }) {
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

function inferUnit(name, number) {
  const usualUnit = Number(number) >= MIN_IMPLICIT_MEASURE && matchFood(name).food?.unit;
  return ["g", "kg", "ml", "l"].includes(usualUnit) ? getBaseUnit(usualUnit) : "pcs";
}
