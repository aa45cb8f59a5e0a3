// A browser cannot detect a screen reader, and announces through live regions instead.
export async function isScreenReaderEnabled() {
  return false;
}

export function announceText() {}
