/** The server counts code points, whereas `text.length` counts UTF-16 code units. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Leaves an initial that would become two letters, such as "ß", so the length never changes. */
export function capitalizeText(text) {
  const initial = text.charAt(0).toUpperCase();
  return initial.length === 1 ? initial + text.slice(1) : text;
}
