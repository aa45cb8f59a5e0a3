import { Notice } from "@/components/themed/Notice";
import { getErrorMessage } from "@/domain/errorText";

/** Shows a failed action beside the input that it keeps. Renders nothing without `error`. */
export function ErrorNotice({ error, style }) {
  return error ? (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      style={style}
    />
  ) : null;
}
