import { apiClient } from "./client";

/** @param {import("./schema").ReportInputRequest} report */
export async function createReport(report) {
  await apiClient.post("/reports", report);
}

/** @returns {Promise<import("./schema").CaseList>} */
export async function fetchCases({ targetType, signal }) {
  const response = await apiClient.get("/moderation/cases", { params: { targetType }, signal });
  return response.data;
}

/** @returns {Promise<import("./schema").PaginatedSuspendedUserList>} */
export async function fetchSuspendedUsers({ pageParam: cursor, signal }) {
  const response = await apiClient.get("/moderation/suspensions", { params: { cursor }, signal });
  return response.data;
}

/** @param {import("./schema").ModerationActionRequest} action */
export async function applyModerationAction(action) {
  await apiClient.post("/moderation/actions", action);
}
