import chunk from "lodash/chunk";

import { PORTION } from "./amountWords";
import { areSeparateFoods } from "./foodConjunctions";
import { findFood } from "./foodIndex";
import { matchFood, mentionsFood } from "./foodMatching";
import { parseAmount, splitAmount } from "./typedAmount";
import { splitDateText } from "./typedDate";
import { isStorageText, splitStorage } from "./typedStorage";

// Room for the longest valid name with an amount and a date; bounds the work for pasted text.
const MAX_ENTRY_LENGTH = 120;

const LINE_SEPARATOR_PATTERN = /[\n;•]+/;
const HEADING_PATTERN = /^.*: ?\n/gm;
const ONE_LINE_DASH_LIST_PATTERN = /^[-–] .*$/;
// A comma separates entries, except between two digits, in parentheses and in quotation marks.
const COMMA_PART_PATTERN = /(?:\([^()]*\)|(?<![^ ,])"[^"]*"|\d,(?=\d)|[^,])+/g;
const CONJUNCTION_PATTERN = /( and | ?[&+] ?|(?<=[a-z]{3})\. )/i;
// What a pasted or dictated list puts before and after an entry: "- [ ] milk", "2. eggs", "and tea."
const LIST_MARKER_PATTERN =
  /^(?:[-–—*+&·‣⁃■-◿☐-☒✓✔✅\ufe0f]|\[[ x]?\]|\d\d?[.)](?!\d)|and | )+|[.!? ]+$/gi;
const FILLER_PATTERN =
  /^(?:(?:buy|get|need|some|about|around|roughly|approx\.?|a (?:bit|lot) of|a little(?! gem)) |~ ?)+(?=.)/i;
const PORTION_PATTERN = new RegExp(`^(${PORTION}) (.+)$`, "i");
// After a comma these words describe the food before them: "2 onions, chopped".
const DESCRIPTION_PATTERN =
  /^(?:(?:(?:un)?(?:chopp|dic|slic|grat|peel|cook|smok|salt|tinn|cann|dri)ed|(?:bone|skin|seed)less|frozen|fresh|raw|ripe|large|medium|small|organic) ?)+$/i;

/**
 * @typedef {object} QuickEntry
 * @property {string} name The whole entry if it has an `errorCode`.
 * @property {string} [quantity]
 * @property {string} [unit]
 * @property {string} [storage]
 * @property {string} [dateText] The input of `parseDateText`.
 * @property {string} [errorCode] A key of `fieldErrors`.
 */

/**
 * Separates the amount, storage and date from the name: "6 eggs", "mince 500g use by Friday".
 * @returns {QuickEntry}
 */
export function parseQuickEntry(text) {
  const entry = normalizeEntryText(text).replace(/\s+/g, " ").trim();
  if (entry === "" || entry.length > MAX_ENTRY_LENGTH) {
    return { name: entry };
  }
  const { rest, ...details } = entry.endsWith('"') ? { rest: entry } : splitDetails(entry);
  if (rest === "") {
    return { name: entry, errorCode: "date_unreadable" };
  }
  const { name, errorCode, ...amount } = splitAmount(rest.replace(FILLER_PATTERN, ""));
  if (errorCode) {
    return { name: entry, errorCode };
  }
  return { name: cleanName(name), ...amount, ...details };
}

/**
 * Parses each entry of a list separated by commas, semicolons, line breaks or "and".
 * @returns {QuickEntry[]}
 */
export function parseQuickEntryList(text) {
  return replaceInlineBullets(normalizeEntryText(text))
    .replace(HEADING_PATTERN, "")
    .split(LINE_SEPARATOR_PATTERN)
    .map(removeLineNumber)
    .flatMap(splitAtCommas)
    .flatMap(splitAtConjunctions)
    .map(parseQuickEntry)
    .filter(({ name }) => name !== "");
}

/** Puts `name` in quotation marks if it would otherwise be read as a list, an amount or a date. */
export function quoteName(name) {
  const [entry] = parseQuickEntryList(name);
  return entry?.name === name && !entry.errorCode ? name : `"${name}"`;
}

/** Replaces what word processors and other keyboards type for spaces, line ends and punctuation. */
export function normalizeEntryText(text) {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize("NFKC"))
    .replace(/[“”]/g, '"')
    .replace(/、/g, ",")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/(?:[^\S\n]|\0)+/g, " ");
}

/** A dash separates the entries of "- milk - eggs", but not "yoghurt - strawberry". */
function replaceInlineBullets(text) {
  return ONE_LINE_DASH_LIST_PATTERN.test(text) ? text.replace(/ [-–] /g, ", ") : text;
}

/** The number of "3 - eggs" is a list marker on the third line, and otherwise a count. */
function removeLineNumber(line, index) {
  return line.replace(new RegExp(`^${index + 1} - (?=\\D)`), "");
}

function splitDetails(text) {
  const { rest, ...storage } = splitStorage(text);
  return { ...storage, ...splitDateText(rest) };
}

/** Removes quotation marks, and turns "tins tomatoes" into "tins of tomatoes". */
function cleanName(name) {
  const [, portion, foodName] = PORTION_PATTERN.exec(name) ?? [];
  const lacksPreposition = portion?.endsWith("s") && findFood(foodName) && !findFood(name);
  return lacksPreposition ? `${portion} of ${foodName}` : name.replace(/^"(.*)"$/, "$1").trim();
}

function splitAtCommas(line) {
  const entries = [];
  for (const part of line.match(COMMA_PART_PATTERN) ?? []) {
    const text = part.replace(LIST_MARKER_PATTERN, "");
    const continuesEntry = entries.length > 0 && text !== "" && isDetailOf(entries.at(-1), text);
    entries.push(continuesEntry ? `${entries.pop()}, ${text}` : text);
  }
  return entries;
}

/** True if `text` is only an amount, a storage place, a date or a description. */
function isDetailOf(entry, text) {
  const { rest } = splitDateText(text);
  return (
    rest === "" || isAmountOf(entry, rest) || isStorageText(rest) || DESCRIPTION_PATTERN.test(rest)
  );
}

/** A measure can be a food too: "2 loaves" is an amount after "bread", but not after "milk". */
function isAmountOf(entry, text) {
  return (
    parseAmount(text) !== null &&
    (!mentionsFood(text) || matchFood(text).category === matchFood(entry).category)
  );
}

function splitAtConjunctions(text) {
  const [firstPart, ...parts] = text.includes('"') ? [text] : text.split(CONJUNCTION_PATTERN);
  const entries = [firstPart];
  for (const [conjunction, part] of chunk(parts, 2)) {
    const startsEntry = areSeparateEntries(entries.at(-1), part);
    entries.push(startsEntry ? part : entries.pop() + conjunction + part);
  }
  return entries;
}

/** An amount between the names divides them, unlike that of "tomato and basil soup 600 g". */
function areSeparateEntries(leftText, rightText) {
  const [left, right] = [leftText, rightText].map(parseQuickEntry);
  const areNamesAdjacent =
    leftText.endsWith(left.name.split(" ").at(-1)) &&
    rightText.startsWith(right.name.split(" ")[0]);
  return right.quantity && !areNamesAdjacent
    ? matchFood(left.name).food !== null
    : areSeparateFoods(left.name, right.name);
}
