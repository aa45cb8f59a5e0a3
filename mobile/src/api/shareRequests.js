import { apiClient } from "./client";

/** @returns {Promise<import("./schema").PaginatedShareRequestDetailList>} */
export async function fetchSentRequests({ pageParam: cursor, signal }) {
  const response = await apiClient.get("/me/requests", { params: { cursor }, signal });
  return response.data;
}

/** @returns {Promise<import("./schema").UnreadCounts>} */
export async function fetchUnreadCounts({ signal }) {
  const response = await apiClient.get("/requests/unread", { signal });
  return response.data;
}

export async function requestListing({ listingId, id, message }) {
  await apiClient.post(`/listings/${listingId}/requests`, { id, message });
}

export async function acceptRequest(requestId) {
  await apiClient.post(`/requests/${requestId}/accept`);
}

export async function declineRequest(requestId) {
  await apiClient.post(`/requests/${requestId}/decline`);
}

export async function cancelReservation(requestId) {
  await apiClient.post(`/requests/${requestId}/cancel`);
}

export async function withdrawRequest(requestId) {
  await apiClient.post(`/requests/${requestId}/withdraw`);
}
