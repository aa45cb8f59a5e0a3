import { apiClient } from "./client";

export async function requestEmailCode(email) {
  // The user retries instead: an automatic retry after an SMTP timeout could send several codes.
  await apiClient.post("/auth/code", { email }, { "axios-retry": { retries: 0 } });
}

/**
 * @param {import("./schema").CodeVerificationRequest} verification
 * @returns {Promise<import("./schema").Credentials>}
 */
export async function verifyEmailCode(verification) {
  const response = await apiClient.post("/auth/verify", verification);
  return response.data;
}

/** @returns {Promise<import("./schema").ProviderEnum[]>} */
export async function fetchProviders({ signal }) {
  const response = await apiClient.get("/auth/providers", { signal });
  return response.data.providers;
}

/**
 * @param {import("./schema").SocialSignInRequest} identity
 * @returns {Promise<import("./schema").Credentials | import("./schema").CodeChallenge>}
 */
export async function signInWithProvider(identity) {
  const response = await apiClient.post("/auth/social", identity);
  return response.data;
}
