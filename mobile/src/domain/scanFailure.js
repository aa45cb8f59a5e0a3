const FAILURE_KINDS = {
  no_food: "nothingFound",
  no_date: "nothingFound",
  photo_too_large: "badPhoto",
  photo_unreadable: "badPhoto",
  scan_timeout: "timeout",
  model_server_timeout: "timeout",
  scan_limit_reached: "dailyLimit",
  offline: "connection",
};
const RETRYABLE_KINDS = ["timeout", "connection", "other"];

/** Groups the error codes of an upload and a scan by what the user can do about them. */
export function getScanFailureKind(error) {
  return FAILURE_KINDS[error.code] ?? "other";
}

export function canRetryWithSamePhoto(error) {
  return RETRYABLE_KINDS.includes(getScanFailureKind(error));
}
