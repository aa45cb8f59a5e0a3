import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { translate } from "@/constants/i18n";

import { countDaysBetween, toCalendarDate } from "./dates";

const RELATIVE_DAY_KEYS = { "-1": "dates.yesterday", 0: "dates.today", 1: "dates.tomorrow" };

/** "Today", "Sun 16 May", or "16 May 2028" in another year. */
export function formatDay(calendarDate, today) {
  return formatRelativeDay(calendarDate, today, "dates.dayFormat");
}

/** Like `formatDay`, for the middle of a sentence: "today" instead of "Today". */
export function formatInlineDay(calendarDate, today) {
  const day = formatDay(calendarDate, today);
  return countDaysBetween(today, calendarDate) in RELATIVE_DAY_KEYS ? day.toLowerCase() : day;
}

/** "Yesterday" or "Friday 7 May", for the heading of a day's entries. */
export function formatDayHeading(calendarDate, today) {
  return formatRelativeDay(calendarDate, today, "dates.headingFormat");
}

export function formatTime(instant) {
  return format(instant, translate("dates.timeFormat"));
}

export function formatHour(hour) {
  return formatTime(new Date(2000, 0, 1, hour));
}

export function formatDayAndTime(instant, today) {
  const day = formatDay(toCalendarDate(instant), today);
  return translate("dates.dayAndTime", { day, time: formatTime(instant) });
}

export function formatTimeAgo(instant, now = new Date()) {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) {
    return translate("dates.justNow");
  }
  if (minuteCount < minutesInHour) {
    return translate("dates.minutesAgo", { count: minuteCount });
  }
  if (minuteCount < minutesInDay) {
    return translate("dates.hoursAgo", { count: Math.floor(minuteCount / minutesInHour) });
  }
  return translate("dates.daysAgo", { count: Math.floor(minuteCount / minutesInDay) });
}

export function formatDaysLeft(daysLeft) {
  const key = daysLeft < 0 ? "expiry.daysOver" : "expiry.daysLeft";
  return translate(key, { count: Math.abs(daysLeft) });
}

function formatRelativeDay(calendarDate, today, formatKey) {
  const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, calendarDate)];
  if (relativeKey) {
    return translate(relativeKey);
  }
  const date = parseISO(calendarDate);
  const isThisYear = isSameYear(date, parseISO(today));
  return format(date, translate(isThisYear ? formatKey : "dates.dayWithYearFormat"));
}
