import { stepQuantity } from "./quantityStep";

test.each([
  ["adds the unit's step", "0.2", 1, { unit: "kg" }, "0.3"],
  ["is finer below the unit's step", "50", -1, { unit: "g" }, "40"],
  ["returns from a fine step", "40", 1, { unit: "g" }, "50"],
  ["stops at the maximum", "180", 1, { unit: "g", max: "200.000" }, "200"],
  ["is unavailable at the maximum", "200", 1, { unit: "g", max: "200.000" }, null],
  ["returns to the maximum from above it", "900", -1, { unit: "g", max: "200" }, "200"],
  ["does not reach zero by default", "1", -1, { unit: "pcs" }, null],
  ["reaches zero if that is allowed", "5", -1, { unit: "g", isZeroAllowed: true }, "0"],
  ["is unavailable below zero", "0", -1, { unit: "g", isZeroAllowed: true }, null],
])("a step %s", (_, quantity, direction, options, expected) => {
  expect(stepQuantity(quantity, direction, options)).toBe(expected);
});
