const DEGREES = "([+-]?\\d{1,3}[.,]\\d+)\\s?°?\\s?";
const PAIR_PATTERN = new RegExp(
  `(?:^|[^\\d.,+-])${DEGREES}([NS])?[\\s,;/]{1,3}${DEGREES}([EW]\\b)?`,
  "i",
);

/**
 * Reads decimal degrees as map apps copy them: "51.5, -0.12", "51,5° N 0,12° W" or within a link.
 * @returns {{ latitude: number, longitude: number } | null}
 */
export function parseCoordinate(text) {
  const match = PAIR_PATTERN.exec(text.replace(/[−–]/g, "-"));
  if (!match) {
    return null;
  }
  const latitude = parseDegrees(match[1], match[2]);
  const longitude = parseDegrees(match[3], match[4]);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}

function parseDegrees(numberText, hemisphere = "") {
  const degrees = Number(numberText.replace(",", "."));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}
