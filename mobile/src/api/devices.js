import { apiClient } from "./client";

/**
 * @param {import("./schema").DeviceRequest} device
 * @returns {Promise<import("./schema").DeviceRegistration>}
 */
export async function registerDevice(device, { signal }) {
  const response = await apiClient.put("/me/device", device, { signal });
  return response.data;
}
