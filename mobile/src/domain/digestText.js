// Words a digest. Mirrors the server's `alerts/wording.py`, which owns the text file.
import TEXT from "@/constants/generated/digestText.json";

import { countDaysBetween } from "./dates";
import { isPastDate } from "./expiry";

const MAX_LIST_LENGTH = 4;
const UNIX_EPOCH = "1970-01-01";

/** `foods` is a non-empty result of `listDueFoods`. */
export function buildDigestText(foods, { butlerId, today }) {
  const headline = buildHeadline(foods);
  const title = fillTemplate(TEXT.title, { headline });
  return { title, headline, body: buildBody(foods, butlerId, today) };
}

/** Removes the initial capital of `name`, unless it is a proper name or an abbreviation. */
export function formatInlineName(name) {
  const [firstWord] = name.split(" ");
  const isProperName = TEXT.properWords.includes(firstWord) || /['’]s$/.test(firstWord);
  const hasInnerCapital = name.slice(1) !== name.slice(1).toLowerCase();
  return isProperName || hasInnerCapital ? name : name.toLowerCase();
}

function buildHeadline(foods) {
  const variant = foods.some((food) => isPastDate(food.expiryStatus)) ? "attention" : "expiring";
  const template = TEXT.headlines[variant][foods.length === 1 ? "one" : "other"];
  return fillTemplate(template, { count: foods.length });
}

/** Returns one line per expiry status, the first in the butler's voice. */
function buildBody(foods, butlerId, today) {
  const expiryStatuses = [...new Set(foods.map((food) => food.expiryStatus))];
  const lines = expiryStatuses.map((status, index) => {
    const template = index === 0 ? selectOpening(status, butlerId, today) : TEXT.groups[status];
    const group = foods.filter((food) => food.expiryStatus === status);
    return fillTemplate(template, { foods: formatNames(group) });
  });
  return lines.join("\n");
}

function selectOpening(expiryStatus, butlerId, today) {
  const lines = TEXT.voices[butlerId][isPastDate(expiryStatus) ? "past" : expiryStatus];
  const line = lines[countDaysBetween(UNIX_EPOCH, today) % lines.length];
  return isPastDate(expiryStatus) ? `${line} ${TEXT.safetyNotes[expiryStatus]}` : line;
}

function formatNames(foods) {
  let names = [...new Set(foods.map((food) => formatInlineName(food.name)))];
  if (names.length > MAX_LIST_LENGTH) {
    const listedNames = names.slice(0, MAX_LIST_LENGTH - 1);
    const count = names.length - listedNames.length;
    names = [...listedNames, fillTemplate(TEXT.remainder, { count })];
  }
  if (names.length === 1) {
    return names[0];
  }
  return fillTemplate(TEXT.list, { leading: names.slice(0, -1).join(", "), last: names.at(-1) });
}

function fillTemplate(template, values) {
  return template.replace(/\{(\w+)\}/g, (_, key) => values[key]);
}
