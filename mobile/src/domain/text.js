/** The server counts code points, whereas `text.length` counts UTF-16 code units. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
