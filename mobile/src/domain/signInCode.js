export const CODE_LENGTH = 6;

/**
 * Returns the code after its input's text changed from `previousCode` to `text`. Typed or pasted
 * digits that do not fit after `previousCode` replace it.
 */
export function parseCodeInput(text, previousCode) {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const hasOverflowed = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = hasOverflowed ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
