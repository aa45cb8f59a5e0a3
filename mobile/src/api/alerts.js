import { apiClient } from "./client";

/** @returns {Promise<import("./schema").PaginatedDigestList>} */
export async function fetchDigests({ cursor, signal }) {
  const response = await apiClient.get("/alerts", { params: { cursor }, signal });
  return response.data;
}

/** @returns {Promise<import("./schema").UnreadAlerts>} */
export async function fetchUnreadAlerts({ signal }) {
  const response = await apiClient.get("/alerts/unread", { signal });
  return response.data;
}

/** @param {import("./schema").MarkAlertsReadRequest} selection */
export async function markDigestsRead(selection) {
  await apiClient.post("/alerts/read", selection);
}
