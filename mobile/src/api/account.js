import { apiClient } from "./client";

const EXPORT_TIMEOUT_MS = 60_000;
const SIGN_OUT_TIMEOUT_MS = 3000;

const EXPORT_FILES = {
  json: { path: "/me/export", name: "crispin-data.json", mimeType: "application/json" },
  csv: { path: "/me/export/ingredients", name: "crispin-ingredients.csv", mimeType: "text/csv" },
};

export const EXPORT_FORMATS = Object.keys(EXPORT_FILES);

/** @returns {Promise<{ name: string, mimeType: string, bytes: Uint8Array }>} */
export async function fetchExportFile(format) {
  const { path, name, mimeType } = EXPORT_FILES[format];
  const response = await apiClient.get(path, {
    responseType: "arraybuffer",
    timeout: EXPORT_TIMEOUT_MS,
  });
  return { name, mimeType, bytes: new Uint8Array(response.data) };
}

export async function revokeSession() {
  await apiClient.post("/auth/sign-out", null, { timeout: SIGN_OUT_TIMEOUT_MS });
}

export async function deleteAccount() {
  await apiClient.delete("/me");
}
