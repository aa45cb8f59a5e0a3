import { apiClient } from "./client";

/**
 * @param {import("./schema").NewScanRequest} newScan
 * @returns {Promise<import("./schema").Scan>}
 */
export async function createScan(newScan, { signal }) {
  const response = await apiClient.post("/scans", newScan, { signal });
  return response.data;
}

/** @returns {Promise<import("./schema").Scan>} */
export async function fetchScan(scanId, { signal }) {
  const response = await apiClient.get(`/scans/${scanId}`, { signal });
  return response.data;
}

export async function cancelScan(scanId) {
  await apiClient.delete(`/scans/${scanId}`);
}

/** @returns {Promise<import("./schema").ScanQuota>} */
export async function fetchScanQuota({ signal }) {
  const response = await apiClient.get("/scans/quota", { signal });
  return response.data;
}
