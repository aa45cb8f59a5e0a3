import { parseCodeInput } from "./signInCode";

test.each([
  ["a typed digit is appended", "48", "482", "482"],
  ["a deleted digit is removed", "482719", "48271", "48271"],
  ["full-width digits are read", "", "４８２", "482"],
  ["a pasted message gives its code", "", "482719. It is valid for 10 minutes.", "482719"],
  ["a digit typed after a complete code starts a new one", "000000", "0000004", "4"],
  ["a pasted code replaces a complete one", "000000", "000000482 719", "482719"],
  ["a pasted code replaces a partial one", "48", "48482719", "482719"],
])("%s", (_, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
