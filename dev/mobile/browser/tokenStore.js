const STORAGE_KEY = "tokens";

export async function readTokens() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY));
}

export async function writeTokens(tokens) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

export async function deleteTokens() {
  localStorage.removeItem(STORAGE_KEY);
  // The address would otherwise act as a link after the next sign-in.
  window.history.replaceState(null, "", "/");
}
