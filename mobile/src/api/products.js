import { HttpStatusCode } from "axios";

import { apiClient } from "./client";

/** @returns {Promise<import("./schema").Product | null>} Null for an unknown `barcode`. */
export async function fetchProduct(barcode, { signal } = {}) {
  try {
    const response = await apiClient.get(`/products/${barcode}`, { signal });
    return response.data;
  } catch (error) {
    if (error.status === HttpStatusCode.NotFound) {
      return null;
    }
    throw error;
  }
}
