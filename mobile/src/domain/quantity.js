// A quantity is a decimal string with at most three places, such as "0.3". Arithmetic runs on
// integer thousandths, so that 1 - 0.7 - 0.3 is exactly 0.
import { translate } from "@/constants/i18n";

const DECIMAL_PLACES = 3;
const SCALE = 10 ** DECIMAL_PLACES;

/** The largest value of the server's column. */
const MAX_QUANTITY = "999999.999";

const UNITS = {
  pcs: { baseUnit: "pcs", size: 1 },
  pack: { baseUnit: "pack", size: 1 },
  g: { baseUnit: "g", size: 1 },
  kg: { baseUnit: "g", size: 1000 },
  ml: { baseUnit: "ml", size: 1 },
  l: { baseUnit: "ml", size: 1000 },
};

const DECIMAL_PATTERN = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+) ?\/ ?([1-9]\d*)$/;
// The comma of "1,000" is a thousands separator in some regions and a decimal mark in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const EXCESS_PRECISION_PATTERN = /[.,]\d{3}0*[1-9]/;

/**
 * Reads a typed quantity: "1.5", "1,5", "1/2", "½" or "1 1/2".
 * @returns {{ quantity: string } | { errorCode: string }} `errorCode` is a key of `fieldErrors`.
 */
export function parseQuantity(text, { isZeroAllowed = false } = {}) {
  const numberText = normalizeNumberText(text);
  if (numberText === "") {
    return { errorCode: "quantity_required" };
  }
  if (AMBIGUOUS_PATTERN.test(numberText)) {
    return { errorCode: "quantity_ambiguous" };
  }
  const value = parseNumber(numberText);
  if (value === null) {
    return { errorCode: "quantity_invalid" };
  }
  if (EXCESS_PRECISION_PATTERN.test(numberText)) {
    return { errorCode: "quantity_too_precise" };
  }
  const thousandths = toThousandths(value);
  if (thousandths < (isZeroAllowed ? 0 : 1)) {
    return { errorCode: "quantity_not_positive" };
  }
  if (thousandths > toThousandths(MAX_QUANTITY)) {
    return { errorCode: "quantity_too_large" };
  }
  return { quantity: fromThousandths(thousandths) };
}

/** Returns the number without trailing zeros: "0.300" becomes "0.3". */
export function formatDecimal(quantity) {
  return fromThousandths(toThousandths(quantity));
}

/** "0.3 kg", "6 pcs" or "2 packs". */
export function formatQuantity(quantity, unit) {
  return `${formatDecimal(quantity)} ${formatUnit(quantity, unit)}`;
}

/** Returns the singular or plural of `unit` that follows `quantity`. */
export function formatUnit(quantity, unit) {
  return translate(`quantityUnit.${unit}`, { count: Number(quantity) });
}

export function addQuantities(left, right) {
  return fromThousandths(toThousandths(left) + toThousandths(right));
}

/** Returns "0" when `right` is at least `left`. */
export function subtractQuantities(left, right) {
  return fromThousandths(Math.max(0, toThousandths(left) - toThousandths(right)));
}

/** @returns {number} -1, 0 or 1 as `left` is less than, equal to or greater than `right`. */
export function compareQuantities(left, right) {
  return Math.sign(toThousandths(left) - toThousandths(right));
}

/** Multiplies by the number `factor` and rounds to three places. */
export function scaleQuantity(quantity, factor) {
  return fromThousandths(Math.round(toThousandths(quantity) * factor));
}

/** @returns {string | null} Null when the units measure different dimensions. */
export function convertQuantity(quantity, fromUnit, toUnit) {
  const source = UNITS[fromUnit];
  const target = UNITS[toUnit];
  if (source.baseUnit !== target.baseUnit) {
    return null;
  }
  return scaleQuantity(quantity, source.size / target.size);
}

/** Returns "g" for "kg" and "ml" for "l". Every other unit is its own base. */
export function getBaseUnit(unit) {
  return UNITS[unit].baseUnit;
}

export function capQuantity(quantity, max = MAX_QUANTITY) {
  return compareQuantities(quantity, max) > 0 ? formatDecimal(max) : quantity;
}

/** NFKC turns "½" into "1⁄2" and full-width digits into ASCII; the space keeps "1½" from "11⁄2". */
function normalizeNumberText(text) {
  return text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replace("⁄", "/")
    .trim();
}

function parseNumber(numberText) {
  if (DECIMAL_PATTERN.test(numberText)) {
    return Number(numberText.replace(",", "."));
  }
  const fraction = FRACTION_PATTERN.exec(numberText);
  if (!fraction) {
    return null;
  }
  const [, whole = 0, numerator, denominator] = fraction;
  return Number(whole) + Number(numerator) / Number(denominator);
}

function toThousandths(quantity) {
  return Math.round(Number(quantity) * SCALE);
}

function fromThousandths(thousandths) {
  return String(thousandths / SCALE);
}
