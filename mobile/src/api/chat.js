import { apiClient } from "./client";

/**
 * Fetches the newest messages with a sequence between `after` and `before`.
 * @returns {Promise<import("./schema").ChatPage>}
 */
export async function fetchChatPage(requestId, { signal, ...params }) {
  const response = await apiClient.get(`/requests/${requestId}/messages`, { params, signal });
  return response.data;
}

export async function sendMessage(requestId, { id, body }) {
  await apiClient.post(`/requests/${requestId}/messages`, { id, body });
}

export async function markChatRead({ requestId, sequence }) {
  await apiClient.post(`/requests/${requestId}/messages/read`, { sequence });
}
