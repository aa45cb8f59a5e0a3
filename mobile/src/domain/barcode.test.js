import cases from "@tests/cases/barcodes.json";
import * as fc from "fast-check";

import { formatBarcode, parseBarcode } from "./barcode";
import { findBundledProduct } from "./bundledProducts";

test.each(cases)("'$text' is normalized to $expected", ({ text, expected }) => {
  expect(parseBarcode(text).barcode ?? null).toBe(expected);
});

test("a number of the wrong length has its own error", () => {
  expect(parseBarcode("12345")).toEqual({ errorCode: "barcode_format" });
});

test("any one wrong digit fails the check digit", () => {
  fc.assert(
    fc.property(fc.nat(11), fc.integer({ min: 1, max: 9 }), (index, offset) => {
      const digits = Array.from("036000291452", Number);
      digits[index] = (digits[index] + offset) % 10;

      expect(parseBarcode(digits.join(""))).toEqual({ errorCode: "barcode_check_digit" });
    }),
  );
});

test("a bundled product is found by the number on its pack", () => {
  const { barcode } = parseBarcode("8076800195057");

  expect(findBundledProduct(barcode)).toMatchObject({ name: "Spaghetti", brand: "Barilla" });
});

test("an unknown barcode has no bundled product", () => {
  expect(findBundledProduct("00036000291452")).toBeNull();
});

test.each(["96385074", "036000291452", "5000157024671"])("%s is shown as printed", (digits) => {
  expect(formatBarcode(parseBarcode(digits).barcode)).toBe(digits);
});
