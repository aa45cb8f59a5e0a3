import { apiClient } from "./client";

/** @returns {Promise<import("./schema").Banner[]>} */
export async function fetchBanners({ signal }) {
  const response = await apiClient.get("/banners", { signal });
  return response.data;
}
