/** The server counts code points, whereas `text.length` counts UTF-16 code units. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** The length that the server validates: the code points of the trimmed `text`. */
export function getTrimmedLength(text) {
  return countCodePoints(text.trim());
}

/** @returns {"required" | "min_length" | "max_length" | null} A code for `getFieldErrorMessage`. */
export function getLengthError(text, { minLength = 0, maxLength }) {
  const length = getTrimmedLength(text);
  if (length < minLength) {
    return length === 0 ? "required" : "min_length";
  }
  return length > maxLength ? "max_length" : null;
}

/** Leaves an initial that would become two letters, such as "ß", so the length never changes. */
export function capitalizeText(text) {
  const initial = text.charAt(0).toUpperCase();
  return initial.length === 1 ? initial + text.slice(1) : text;
}
