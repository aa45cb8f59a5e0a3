// The signed-in account: tokens in the secure store, and the profile for starting offline.
import { createStore } from "zustand/vanilla";

import { createAccountStorage } from "@/storage/accountStorage";

const PROFILE_KEY = "profile";

export const sessionStore = createStore(() => ({ tokens: null, profile: null, endReason: null }));

let tokenStore;

export async function restoreSession(deviceTokenStore) {
  tokenStore = deviceTokenStore;
  const tokens = await tokenStore.readTokens();
  // The iOS keychain outlives an uninstall, so tokens can exist without a profile.
  const profile = tokens && (await createAccountStorage(tokens.userId).readValue(PROFILE_KEY));
  sessionStore.setState({ tokens: profile && tokens, profile, endReason: null });
}

/** @param {import("./schema").Credentials} credentials */
export async function saveSession({ accessToken, refreshToken, profile }) {
  const tokens = { userId: profile.id, accessToken, refreshToken };
  await createAccountStorage(profile.id).writeValue(PROFILE_KEY, profile);
  await tokenStore.writeTokens(tokens);
  sessionStore.setState({ tokens, profile });
}

/** Ignores a response that arrives after its account signed out. */
export async function saveProfile(profile) {
  if (profile.id === getSessionUserId()) {
    sessionStore.setState({ profile });
    await createAccountStorage(profile.id).writeValue(PROFILE_KEY, profile);
  }
}

/**
 * Signs out. Stored data stays unless the account is deleted, so that queued edits sync at the next
 * sign-in.
 * @param {"account_deleted" | "invalid_token" | null} [endReason] Null if the user signed out.
 */
export async function endSession(endReason = null) {
  const userId = getSessionUserId();
  sessionStore.setState({ tokens: null, profile: null, endReason });
  await tokenStore.deleteTokens();
  if (endReason === "account_deleted") {
    await createAccountStorage(userId).removeAllValues();
  }
}

export function getSessionUserId() {
  return sessionStore.getState().tokens?.userId;
}
