const CODE_LENGTH = 8;
const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/;

/**
 * Returns the 8 characters of the code in `text`, or null. `text` is a code in any case and
 * spacing, or a whole pasted invitation.
 */
export function parseInviteCode(text) {
  const [codeText] = text.match(FORMATTED_CODE_PATTERN) ?? [text.normalize("NFKC")];
  const code = codeText.toUpperCase().replace(/[^0-9A-Z]/g, "");
  return code.length === CODE_LENGTH ? code : null;
}
