import { onlineManager } from "@tanstack/react-query";
import { CanceledError, create, isAxiosError, isCancel } from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";

import { ApiError } from "./ApiError";
import { endSession, getSessionUserId, saveSession, sessionStore } from "./session";

const REQUEST_TIMEOUT_MS = 12_000;
const RETRY_COUNT = 3;
const REFRESH_PATH = "/auth/refresh";

/** Rejects with an ApiError, or with a CanceledError if the request was aborted. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use(attachAccessToken);
axiosRetry(apiClient, {
  retries: RETRY_COUNT,
  retryCondition: (error) => error.response?.status >= 500,
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
});
apiClient.interceptors.response.use(null, retryWithNewToken);
apiClient.interceptors.response.use(markOnline, throwApiError);

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

function attachAccessToken(config) {
  const { tokens } = sessionStore.getState();
  // A retry must not send one account's data with the token of the next account.
  config.userId ??= tokens?.userId;
  if (config.userId !== tokens?.userId) {
    throw new CanceledError("The account that made the request has signed out.");
  }
  if (tokens) {
    config.headers.Authorization = `Bearer ${tokens.accessToken}`;
  }
  return config;
}

let pendingRefresh = null;

async function retryWithNewToken(error) {
  const { config, response } = error;
  const isCurrentAccount = Boolean(config?.userId) && config.userId === getSessionUserId();
  if (response?.status !== 401 || !isCurrentAccount || config.hasNewToken) {
    throw error;
  }
  if (config.url === REFRESH_PATH) {
    await endSession(response.data?.code);
    throw error;
  }
  pendingRefresh ??= refreshTokens().finally(() => {
    pendingRefresh = null;
  });
  await pendingRefresh;
  return apiClient({ ...config, hasNewToken: true });
}

async function refreshTokens() {
  const { userId, refreshToken } = sessionStore.getState().tokens;
  const response = await apiClient.post(REFRESH_PATH, { refreshToken });
  if (userId === getSessionUserId()) {
    await saveSession(response.data);
  }
}

function markOnline(response) {
  onlineManager.setOnline(true);
  return response;
}

function throwApiError(error) {
  if (!isAxiosError(error) || isCancel(error)) {
    throw error;
  }
  const { response, message } = error;
  onlineManager.setOnline(Boolean(response));
  if (!response) {
    throw new ApiError({ code: "offline", message });
  }
  // A proxy's error page has no `code`.
  const fallbackCode = response.status >= 500 ? "server_error" : "unknown";
  const body = response.data?.code ? response.data : { code: fallbackCode, message };
  throw new ApiError({ ...body, status: response.status });
}
