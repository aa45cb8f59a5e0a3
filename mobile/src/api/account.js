import { apiClient } from "./client";
import { sessionStore } from "./session";

const SIGN_OUT_TIMEOUT_MS = 3000;

const EXPORT_FILES = {
  zip: { path: "/me/export/archive", name: "crispin-export.zip", mimeType: "application/zip" },
  json: { path: "/me/export", name: "crispin-data.json", mimeType: "application/json" },
  csv: { path: "/me/export/ingredients", name: "crispin-ingredients.csv", mimeType: "text/csv" },
};

export const EXPORT_FORMATS = Object.keys(EXPORT_FILES);

/** @returns {Promise<{ url: string, headers: object, name: string, mimeType: string }>} */
export async function prepareExportDownload(format) {
  // A download bypasses the client, so this request renews an expired access token first.
  await apiClient.get("/me");
  const { path, name, mimeType } = EXPORT_FILES[format];
  const headers = { Authorization: `Bearer ${sessionStore.getState().tokens.accessToken}` };
  return { url: apiClient.getUri({ url: path }), headers, name, mimeType };
}

export async function revokeSession() {
  await apiClient.post("/auth/sign-out", null, { timeout: SIGN_OUT_TIMEOUT_MS });
}

export async function deleteAccount() {
  await apiClient.delete("/me");
}
