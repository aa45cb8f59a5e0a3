import { apiClient } from "./client";

/**
 * @param {import("./schema").SyncRequest} request
 * @returns {Promise<import("./schema").SyncResponse>}
 */
export async function postSync(request) {
  const response = await apiClient.post("/sync", request);
  return response.data;
}

/** @returns {Promise<import("./schema").PastEntry[]>} */
export async function fetchPastEntries() {
  const response = await apiClient.get("/ingredients/past-entries");
  return response.data;
}
