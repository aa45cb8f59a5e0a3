/** The length that the server validates. `text.length` would count UTF-16 units, not code points. */
export function getTrimmedLength(text) {
  return Array.from(text.trim()).length;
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
