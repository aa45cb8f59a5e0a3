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
