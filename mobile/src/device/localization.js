import { getCalendars, getLocales } from "expo-localization";

/** @returns {string | null} An IANA name, such as "Europe/London". */
export function getTimeZone() {
  return getCalendars()[0].timeZone;
}

/** @returns {string | null} An ISO 3166 code, such as "GB". */
export function getRegionCode() {
  return getLocales()[0].regionCode;
}
