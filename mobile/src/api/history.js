import { apiClient } from "./client";

/** @returns {Promise<import("./schema").PaginatedHistoryItemList>} */
export async function fetchHistory({ status, cursor, signal }) {
  const response = await apiClient.get("/history", { params: { status, cursor }, signal });
  return response.data;
}

/** @returns {Promise<import("./schema").HistorySummary>} */
export async function fetchHistorySummary({ signal }) {
  const response = await apiClient.get("/history/summary", { signal });
  return response.data;
}
