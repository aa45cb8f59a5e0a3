const GTIN_LENGTH = 14;
const BARCODE_PATTERN = /^(?:\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^0\d{7}$/;

/**
 * Normalizes a typed or scanned EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14 number to 14 digits.
 * Mirrors the server's `normalize_barcode`.
 * @returns {{ barcode: string } | { errorCode: string }} `errorCode` is a key of `fieldErrors`.
 */
export function parseBarcode(text) {
  const digits = text.replace(/[\s-]/g, "");
  if (!BARCODE_PATTERN.test(digits)) {
    return { errorCode: "barcode_format" };
  }
  // Eight digits with a leading zero are a UPC-E or else a retailer's own EAN-8.
  const candidates = UPC_E_PATTERN.test(digits) ? [expandUpcE(digits), digits] : [digits];
  const barcode = candidates
    .map((candidate) => candidate.padStart(GTIN_LENGTH, "0"))
    .find(hasValidCheckDigit);
  return barcode ? { barcode } : { errorCode: "barcode_check_digit" };
}

/** Removes the padding of a 14-digit `barcode`, which leaves the 8, 12 or 13 digits on the pack. */
export function formatBarcode(barcode) {
  return barcode.replace(/^(?:0{6}|0{1,2})/, "");
}

/** Returns the UPC-A form. The seventh digit tells where zeros were removed. */
function expandUpcE(digits) {
  const mode = Number(digits[6]);
  const checkDigit = digits[7];
  if (mode <= 2) {
    return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

function hasValidCheckDigit(gtin) {
  const weightedSum = Array.from(gtin, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}
