import { getLengthError } from "./text";

test.each([
  ["blank text", " \n", "required"],
  ["text below minLength", "a", "min_length"],
  ["text at minLength", "ab", null],
  ["text above maxLength", "abcd", "max_length"],
  ["text that only spaces take above maxLength", " abc ", null],
  ["emoji at maxLength", "🍳🍳🍳", null],
])("the length error of %s", (description, text, expectedCode) => {
  expect(getLengthError(text, { minLength: 2, maxLength: 3 })).toBe(expectedCode);
});
