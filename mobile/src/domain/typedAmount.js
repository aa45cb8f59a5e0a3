// An amount is a series of terms that multiply: "2 x 400 g", "half a dozen", "2 packs of 6".
import { MEASURE, MEASURES, NUMBER_WORD, NUMBER_WORDS, NUMERAL, PORTION } from "./amountWords";
import { findFood } from "./foodIndex";
import { matchFood, mentionsFood } from "./foodMatching";
import { hasUnreadNumber, startsWithNameNumber } from "./nameNumbers";
import { addQuantities, getBaseUnit, parseQuantity } from "./quantity";

const NUMBER = `(?<number>${NUMERAL}|${NUMBER_WORD})(?<extraHalf> and (?:a half|1/2))?`;
const TERM_END = "(?: ?[x×*] ?(?=\\d)| ?x(?: |$)| ?[×*] ?|\\.? of | [-–] (?=\\D)|\\.?,? |\\.?$)";
const TERM_PATTERNS = [
  `^${NUMBER}(?:[ -]?(?<measure>${MEASURE}))?${TERM_END}`,
  `^\\((?<number>${NUMERAL})[ -]?(?<measure>${MEASURE})\\.?\\)${TERM_END}`,
  `^[x×*] ?(?<number>${NUMERAL})(?: |$)`,
  `^(?<measure>${MEASURE}) of `,
  "^(?<measure>dozen|doz|pint|gallon|kilo|litre)(?: |$)",
].map((source) => new RegExp(source, "i"));
const POUNDS_AND_OUNCES_PATTERN = /^(\d+) ?lbs? ?(\d+) ?oz/i;
const UNSPACED_COUNT_PATTERN = /^([1-9]\d?)([a-z]{3,}\b.*)$/i;
const OPERATOR_PATTERN = /(?:[x×*]|of) ?$/i;
const THOUSANDS_POINT_PATTERN = /^[1-9]\d?\.\d{3} ?(?:g|ml)/i;
const SINGULAR_PACK_PATTERN = /p(?:ac)?k\b/i;
const PACK_CONTENT_PATTERN = /(?:[2-9]|\d\d)[ -]?(?:p(?:ac)?k|pcs|pieces|ct|count)\b|of \d+ ?$/i;
const AFTER_COUNT_PATTERN = new RegExp(`^(?:${PORTION}|small|medium|large)?$`, "i");
const WORD_GAP_PATTERN = /[ ,:–-]* \(?|(?<!\d)[,:]/g;

const UNCLEAR_AMOUNT = { errorCode: "amount_unclear" };
// From this number on, "500 mince" is a weight or a volume and not a count.
const MIN_IMPLICIT_MEASURE = 100;
const MAX_MULTIPACK_COUNT = 24;

/**
 * Separates the amount before or after a name.
 * @returns {{ name: string, quantity?: string, unit?: string } | { errorCode: string }}
 */
export function splitAmount(text) {
  const leading = readTerms(separateCount(text));
  if (leading.rest === "") {
    // The measure of "2 loaves" is also the food.
    const name = text.split(" ").at(-1);
    return findFood(name)
      ? { name, ...multiplyTerms(leading.terms) }
      : { errorCode: "name_required" };
  }
  const trailing = readTrailingTerms(leading.rest);
  if (hasUnreadNumber(trailing.name)) {
    return UNCLEAR_AMOUNT;
  }
  if (!leading.terms.every(isSingleItem) && trailing.terms.some(({ measure }) => measure)) {
    // In "6 sausages 400 g" the weight could be of one or of all, so it stays in the name.
    return leading.terms.some(isSize)
      ? UNCLEAR_AMOUNT
      : { name: leading.rest, ...multiplyTerms(leading.terms) };
  }
  const terms = [...leading.terms, ...trailing.terms];
  const { name } = trailing;
  return terms.length > 0 ? { name, ...multiplyTerms(addImplicitMeasure(terms, name)) } : { name };
}

/** Returns `{ quantity, unit }` or `{ errorCode }`, or null unless all of `text` is an amount. */
export function parseAmount(text) {
  const { terms, rest } = readTerms(text);
  return terms.length > 0 && rest === "" ? multiplyTerms(terms) : null;
}

/** Turns "6eggs" into "6 eggs", but leaves "2ltr milk". */
function separateCount(text) {
  const [, count, name] = UNSPACED_COUNT_PATTERN.exec(text) ?? [];
  return name && findFood(name) ? `${count} ${name}` : text;
}

/** Returns the terms at the start of `text`, and the text after them. */
function readTerms(text) {
  const terms = [];
  let rest = text.replace(
    POUNDS_AND_OUNCES_PATTERN,
    (_, pounds, ounces) => `${16 * pounds + Number(ounces)} oz`,
  );
  for (let match = matchTerm(rest); match; match = matchTerm(rest)) {
    const { number, extraHalf, measure: measureText = "" } = match.groups;
    const measure = MEASURES.find(({ regex }) => regex.test(measureText));
    terms.push({ text: match[0], number, extraHalf, measure });
    rest = rest.slice(match[0].length);
  }
  return { terms, rest };
}

function matchTerm(text) {
  const match = TERM_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match && !startsWithNameNumber(text) && !findFood(text) ? match : null;
}

/** Finds the amount after a name: "milk (2 l)", "eggs, box of 6", "cheddar 400 g mature". */
function readTrailingTerms(text) {
  for (const { 0: gap, index } of text.matchAll(WORD_GAP_PATTERN)) {
    const name = text.slice(0, index);
    const amountText = text.slice(index + gap.length);
    const { terms, rest } = readTerms(gap.endsWith("(") ? amountText.replace(")", "") : amountText);
    const isAmount = terms.some(isSize)
      ? isTrailingSize(name, terms, rest)
      : hasUnreadNumber(text) && isTrailingCount(terms, rest);
    if (isAmount) {
      return { name: `${name} ${rest}`.trim(), terms };
    }
  }
  return { name: text, terms: [] };
}

/** The first number multiplies in "cola 6 330 ml", but not in "Heinz 57 400 g" or "no 5 500 g". */
function isTrailingSize(name, [firstTerm], rest) {
  const { number } = firstTerm;
  const startsInName =
    isPlainNumeral(firstTerm) &&
    (Number(number) > MAX_MULTIPACK_COUNT || !hasUnreadNumber(`${name} ${number}`));
  return !startsInName && !mentionsFood(rest) && !rest.includes('"');
}

/** The numbers of "eggs 12/3" and "milk 1.50" could also be a date or a price. */
function isTrailingCount(terms, rest) {
  const isFractional = terms.some((term) => isPlainNumeral(term) && /[.,/]/.test(term.number));
  return terms.length > 0 && !isFractional && AFTER_COUNT_PATTERN.test(rest);
}

function addImplicitMeasure(terms, name) {
  const [{ number, measure }] = terms;
  if (terms.length > 1 || measure || !(Number(number) >= MIN_IMPLICIT_MEASURE)) {
    return terms;
  }
  const baseUnit = getBaseUnit(matchFood(name).food?.unit ?? "pcs");
  return readTerms(`${number} ${baseUnit}`).terms;
}

function multiplyTerms(terms) {
  const factors = terms.map(parseFactor);
  const invalidFactor = factors.find(({ errorCode }) => errorCode);
  if (invalidFactor || isAmbiguous(terms)) {
    return invalidFactor ?? UNCLEAR_AMOUNT;
  }
  const total = terms.reduce(
    (product, { measure }, index) => product * factors[index].quantity * (measure?.size ?? 1),
    1,
  );
  const sizeMeasure = terms.find(isSize)?.measure;
  // Parsing the total applies the range limits to it.
  const result = parseQuantity(total.toFixed(sizeMeasure?.isImperial ? 0 : 3));
  return result.errorCode ? result : { ...result, unit: sizeMeasure?.unit ?? getCountUnit(terms) };
}

function parseFactor({ number = "1", extraHalf }) {
  const result = parseQuantity(NUMBER_WORDS[number.toLowerCase()] ?? number.replace("-", " "));
  return extraHalf && result.quantity
    ? { quantity: addQuantities(result.quantity, "0.5") }
    : result;
}

/** True for "400 g 14 oz", for "2 3 onions", and for "1.000 g", which could be 1 g or 1000 g. */
function isAmbiguous(terms) {
  const hasUnrelatedNumber =
    terms.length > 1 && isPlainNumeral(terms.at(-1)) && !OPERATOR_PATTERN.test(terms.at(-2).text);
  // The weight in "400 g pack of 6" could be of one or of all.
  const amountText = terms.map(({ text }) => text).join("");
  const hasUnclearSize = terms.some(isSize) && PACK_CONTENT_PATTERN.test(amountText);
  return (
    terms.filter(isSize).length > 1 ||
    hasUnclearSize ||
    hasUnrelatedNumber ||
    terms.some(({ text }) => THOUSANDS_POINT_PATTERN.test(text))
  );
}

function isPlainNumeral({ text, number }) {
  return text.trim() === number && /\d/.test(number);
}

/** "2 packs" counts packs, whereas "6 pack" and "2 packs of 6" count what is in them. */
function getCountUnit(terms) {
  const { text, number = "1", measure } = terms.at(-1);
  const isMultiple = Number(parseFactor({ number }).quantity) > 1;
  const isMultipack = isMultiple && (terms.length > 1 || SINGULAR_PACK_PATTERN.test(text));
  return measure?.unit === "pack" && !isMultipack ? "pack" : "pcs";
}

/** True for "1", "a" and "bag of". */
function isSingleItem(term) {
  return !isSize(term) && multiplyTerms([term]).quantity === "1";
}

/** True for a weight or a volume. */
function isSize({ measure }) {
  return Boolean(measure) && !["pcs", "pack"].includes(measure.unit);
}
