import { apiClient } from "./client";

/** @returns {Promise<import("./schema").PaginatedBlockList>} */
export async function fetchBlocks({ pageParam: cursor, signal }) {
  const response = await apiClient.get("/blocks", { params: { cursor }, signal });
  return response.data;
}

export async function blockUser(userId) {
  await apiClient.put(`/blocks/${userId}`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/blocks/${userId}`);
}
