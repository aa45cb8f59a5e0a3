import { apiClient } from "./client";

/** @returns {Promise<import("./schema").Profile>} */
export async function fetchProfile({ signal }) {
  const response = await apiClient.get("/me", { signal });
  return response.data;
}

/**
 * @param {import("./schema").PatchedProfileUpdateRequest} changes
 * @returns {Promise<import("./schema").Profile>}
 */
export async function updateProfile(changes) {
  const response = await apiClient.patch("/me", changes);
  return response.data;
}
