import * as fc from "fast-check";

import { translate } from "@/constants/i18n";

import {
  addQuantities,
  compareQuantities,
  convertQuantity,
  formatQuantity,
  parseQuantity,
  scaleQuantity,
  subtractQuantities,
} from "./quantity";

const quantities = fc.integer({ min: 1, max: 999_999_999 }).map((value) => String(value / 1000));

test.each([
  ["1,5", "1.5"],
  ["0,5", "0.5"],
  ["1.5", "1.5"],
  [" 2 ", "2"],
  [".5", "0.5"],
  ["2.", "2"],
  ["0,250", "0.25"],
  ["1/2", "0.5"],
  ["1/3", "0.333"],
  ["½", "0.5"],
  ["1½", "1.5"],
  ["1 ½", "1.5"],
  ["1 1/2", "1.5"],
  ["２", "2"],
])("'%s' is the quantity %s", (text, expected) => {
  expect(parseQuantity(text)).toEqual({ quantity: expected });
});

test.each([
  [" ", "quantity_required"],
  ["1,2,3", "quantity_invalid"],
  ["1e3", "quantity_invalid"],
  ["1/0", "quantity_invalid"],
  ["1,000", "quantity_ambiguous"],
  ["0", "quantity_not_positive"],
  ["-1", "quantity_not_positive"],
  ["1.2345", "quantity_too_precise"],
  ["1000000", "quantity_too_large"],
])("'%s' is refused with %s", (text, expected) => {
  expect(parseQuantity(text)).toEqual({ errorCode: expected });
});

test("zero is accepted where the caller allows it", () => {
  expect(parseQuantity("0", { isZeroAllowed: true })).toEqual({ quantity: "0" });
});

test("any text gives a storable quantity or an error with a message", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0159.,/ ½-e") });
  fc.assert(
    fc.property(texts, (text) => {
      const { quantity, errorCode } = parseQuantity(text);

      if (errorCode) {
        expect(translate("fieldErrors")).toHaveProperty(errorCode);
      } else {
        expect(quantity).toMatch(/^\d{1,6}(\.\d{1,3})?$/);
      }
    }),
  );
});

test("using 0.7 of 1 kg leaves exactly 0.3 kg", () => {
  expect(formatQuantity(subtractQuantities("1", "0.7"), "kg")).toBe("0.3 kg");
});

test("using 0.7 and then 0.3 of 1 leaves nothing", () => {
  expect(subtractQuantities(subtractQuantities("1", "0.7"), "0.3")).toBe("0");
});

test("subtraction stops at zero", () => {
  expect(subtractQuantities("1", "2")).toBe("0");
});

test("subtraction inverts addition exactly", () => {
  fc.assert(
    fc.property(quantities, quantities, (left, right) => {
      expect(subtractQuantities(addQuantities(left, right), right)).toBe(left);
    }),
  );
});

test.each([
  ["9", "10", -1],
  ["0.300", "0.3", 0],
  ["1.001", "1", 1],
])("comparing %s with %s gives %d", (left, right, expected) => {
  expect(compareQuantities(left, right)).toBe(expected);
});

test("scaling rounds to three places", () => {
  expect(scaleQuantity("2", 1 / 3)).toBe("0.667");
});

test.each([
  ["1.5", "kg", "g", "1500"],
  ["250", "ml", "l", "0.25"],
  ["2", "pcs", "pcs", "2"],
  ["1", "kg", "l", null],
  ["1", "pack", "pcs", null],
])("%s %s in %s is %s", (quantity, fromUnit, toUnit, expected) => {
  expect(convertQuantity(quantity, fromUnit, toUnit)).toBe(expected);
});

test.each([
  ["500.000", "g", "500 g"],
  ["1.000", "pack", "1 pack"],
  ["2", "pack", "2 packs"],
])("%s %s is shown as %s", (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});
