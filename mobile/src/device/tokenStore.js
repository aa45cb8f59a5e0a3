import * as SecureStore from "expo-secure-store";

const STORAGE_KEY = "tokens";
// iOS can launch the app in the background while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readTokens() {
  return JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS));
}

export function writeTokens(tokens) {
  return SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS);
}

export function deleteTokens() {
  return SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS);
}
