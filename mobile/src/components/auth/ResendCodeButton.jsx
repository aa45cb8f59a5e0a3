import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useRequestCodeMutation } from "@/hooks/queries/auth";
import { useCountdown } from "@/hooks/useCountdown";

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onSent }) {
  const { showSuccess, showError } = useFeedback();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestCodeMutation();

  function handleSent() {
    restartCountdown();
    showSuccess(translate("codeEntry.resent"));
    onSent();
  }

  if (remainingSeconds > 0) {
    const seconds = String(remainingSeconds).padStart(2, "0");
    return (
      <TextButton label={translate("codeEntry.resendIn", { seconds })} icon="timer-sand" disabled />
    );
  }
  return (
    <TextButton
      label={translate("codeEntry.resend")}
      disabled={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}
