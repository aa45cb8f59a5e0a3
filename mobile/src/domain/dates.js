// A calendar date is a "YYYY-MM-DD" string, so that no time zone can shift it.
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the local calendar date of a Date or an ISO timestamp. */
export function toCalendarDate(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** `Date.parse` reads a calendar date as UTC midnight, so the difference is whole days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
