import { Notice } from "@/components/themed/Notice";
import { getErrorMessage } from "@/domain/errorText";
import { useErrorFeedback } from "@/hooks/useErrorFeedback";

/** Shows a failed action beside the input that it keeps. Renders nothing without `error`. */
export function ErrorNotice({ error, style }) {
  const message = error ? getErrorMessage(error) : null;
  useErrorFeedback(message);
  return (
    message && <Notice tone="error" icon="alert-circle-outline" message={message} style={style} />
  );
}
