// A date at the end of an entry: "milk use by Friday", "curry from yesterday", "ham 12 March".
import { add } from "date-fns/add";
import { addYears } from "date-fns/addYears";
import { closestTo } from "date-fns/closestTo";
import { endOfMonth } from "date-fns/endOfMonth";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import range from "lodash/range";
import uniq from "lodash/uniq";

import { addCalendarDays, countDaysBetween, toCalendarDate } from "./dates";

// Whatever follows an `isExplicit` label must be a date. The others also occur in names.
const LABELS = [
  { pattern: "use[ -]?by", isExplicit: true, dateKind: "use_by" },
  { pattern: "best (?:before(?: end)?|by)|bbe?", isExplicit: true, dateKind: "best_before" },
  { pattern: "exp(?:ires?|iring|iry)?|sell[ -]?by|goes off", isExplicit: true },
  { pattern: "(?:good )?(?:until|till?)|good for|due|by" },
  { pattern: "bought|made|cooked|from", pastFields: ["purchasedOn"] },
  { pattern: "opened", pastFields: ["purchasedOn", "openedOn"] },
].map((label) => ({ ...label, regex: new RegExp(`^(?:${label.pattern})\\b[.: ]*`, "i") }));

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const DAY_OFFSETS = { yesterday: -1, today: 0, tonight: 0, tomorrow: 1, tmrw: 1 };
const DAY_FORMATS = ["d MMMM", "MMMM d", "d M", "M d"];
const FULL_FORMATS = ["y M d", ...DAY_FORMATS.map((format) => `${format} y`)];
const MONTH_FORMATS = ["MMMM y", "M y"];
// Without a year, an expiry date further back than this could also be meant for next year.
const MAX_PAST_DAY_COUNT = 31;
const MAX_YEAR_DISTANCE = 20;

const WEEKDAY = "(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?";
const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|" +
  "sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
const DAY = "\\d\\d?(?:st|nd|rd|th)?";
const PERIOD = "(\\d\\d?|a) (day|week|month|year)s?";
const DURATION = `(?:in )?${PERIOD}(?: left| ago)?`;
const DATE = [
  ...Object.keys(DAY_OFFSETS),
  `(?:${WEEKDAY} )?(?:${DAY} ?(?:of )?${MONTH}|${MONTH} ${DAY})(?: \\d{4}| \\d\\d)?`,
  `(?:${MONTH} |\\d\\d?/)\\d{4}`,
  "\\d+[-./]\\d+[-./]\\d+",
  `in ${PERIOD}|${PERIOD} left`,
].join("|");

const joinLabels = (labels) => labels.map(({ pattern }) => pattern).join("|");
const EXPLICIT_DATE = `(?:${joinLabels(LABELS.filter(({ isExplicit }) => isExplicit))})\\b.*?`;
// A weekday or a period needs a label: "curry Monday" and "steak 28 days" can also give an age.
const LABEL = `(?:${joinLabels(LABELS)}) (?:on |this |next |last )?`;
const LABELLED_DATE = `${LABEL}(?:${DATE}|${WEEKDAY}|${DURATION})`;
const DATE_START = "(?:^|(?<! (?:for|frozen|on|since))[ ,:–-]* \\(?)";
const DATE_SUFFIX_PATTERN = new RegExp(
  `${DATE_START}(${EXPLICIT_DATE}|${LABELLED_DATE}|${DATE})\\)?$`,
  "i",
);
const COOKING_LABEL_PATTERN = /^(?:cooked|made)/i;
const DURATION_PATTERN = new RegExp(`^${DURATION}$`);
const WEEKDAY_PATTERN = new RegExp(`^${WEEKDAY}$`);

/** @returns {{ rest: string, dateText?: string }} `rest` is the text before the date. */
export function splitDateText(text) {
  const match = DATE_SUFFIX_PATTERN.exec(text);
  if (!match) {
    return { rest: text };
  }
  const rest = text.slice(0, match.index);
  const [, dateText] = match;
  // "Rice cooked yesterday" must not get the shelf life of dry rice.
  return {
    rest: rest && COOKING_LABEL_PATTERN.test(dateText) ? `${rest}, cooked` : rest,
    dateText,
  };
}

/** Returns the ingredient fields that a `dateText` of `splitDateText` sets, or `{ errorCode }`. */
export function parseDateText(dateText, today) {
  const label = LABELS.find(({ regex }) => regex.test(dateText));
  const { dateKind, pastFields } = label ?? {};
  const text = simplifyDateText(label ? dateText.replace(label.regex, "") : dateText);
  const dates = listDates(text, today, pastFields ? -1 : 1);
  if (dates.length !== 1) {
    return { errorCode: dates.length === 0 ? "date_unreadable" : "date_ambiguous" };
  }
  const [date] = dates;
  if (!pastFields) {
    return { dateKind, dateValue: date };
  }
  return date > today
    ? { errorCode: "purchase_in_future" }
    : Object.fromEntries(pastFields.map((field) => [field, date]));
}

/** Turns "on Fri the 12th of Sept" into "12 sep", and "12/9/27" into "12 9 2027". */
function simplifyDateText(text) {
  return text
    .toLowerCase()
    .replace(/\b(?:on|the|of|this|date)\b|(?<=\d)(?:st|nd|rd|th)|(?<=sep)t\b/g, "")
    .replace(/[-.,/: ]+|(?<=\d)(?=[a-z])/g, " ")
    .trim()
    .replace(new RegExp(`^${WEEKDAY} `), "")
    .replace(/^((?:\d\d?|[a-z]+) \w+) (\d\d)$/, "$1 20$2");
}

/** Returns each calendar date that `text` can mean. `direction` is -1 for a date in the past. */
function listDates(text, today, direction) {
  if (Object.hasOwn(DAY_OFFSETS, text)) {
    return [addCalendarDays(today, DAY_OFFSETS[text])];
  }
  if (WEEKDAY_PATTERN.test(text)) {
    const week = range(7).map((dayCount) => addCalendarDays(today, direction * dayCount));
    return week.filter((date) => text.startsWith(WEEKDAYS[parseISO(date).getDay()]));
  }
  const [, count, unit] = DURATION_PATTERN.exec(text) ?? [];
  if (unit) {
    const length = (text.endsWith("ago") ? -1 : direction) * (count === "a" ? 1 : Number(count));
    return [toCalendarDate(add(parseISO(today), { [`${unit}s`]: length }))];
  }
  return listCalendarDates(text, today, direction);
}

function listCalendarDates(text, today, direction) {
  const todayDate = parseISO(today);
  const isPlausible = (date) =>
    isValid(date) && Math.abs(date.getFullYear() - todayDate.getFullYear()) <= MAX_YEAR_DISTANCE;
  const parseFormats = (formats) =>
    formats.map((format) => parse(text, format, todayDate)).filter(isPlausible);

  function listPossibleYears(date) {
    const closestDate = closestTo(todayDate, [addYears(date, -1), date, addYears(date, 1)]);
    const isLongPast = countDaysBetween(toCalendarDate(closestDate), today) > MAX_PAST_DAY_COUNT;
    return direction > 0 && isLongPast ? [closestDate, addYears(closestDate, 1)] : [closestDate];
  }

  const dates = [
    ...parseFormats(FULL_FORMATS),
    ...parseFormats(DAY_FORMATS).flatMap(listPossibleYears),
    ...parseFormats(MONTH_FORMATS).map((date) => endOfMonth(date)),
  ];
  return uniq(dates.map((date) => toCalendarDate(date)));
}
