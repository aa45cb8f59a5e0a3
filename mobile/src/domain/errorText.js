import { translate } from "@/constants/i18n";

/** Returns the user's wording for the `code` of an ApiError, or a general one for other errors. */
export function getErrorMessage(error) {
  return translate(`errors.${error.code}`, { defaults: [{ scope: "errors.unknown" }] });
}

/** Returns the user's wording for a value of `ApiError.fields`. */
export function getFieldErrorMessage(code) {
  return translate(`fieldErrors.${code}`, { defaults: [{ scope: "fieldErrors.invalid" }] });
}
