import { createContext, useContext, useEffect, useMemo, useState } from "react";

import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";

import { useServices } from "./ServicesContext";

const DURATION_MS = 5000;
// Reaching Undo with a screen reader takes many swipes.
const SCREEN_READER_DURATION_MS = 20_000;

// Separate contexts, so that showing a message does not re-render the components that show them.
const FeedbackActionsContext = createContext(null);
const FeedbackMessageContext = createContext(null);

export function FeedbackProvider({ children }) {
  const { haptics, screenReader } = useServices();
  const [message, setMessage] = useState(null);

  const actions = useMemo(
    () => ({
      showSuccess(text, { onUndo } = {}) {
        haptics.signalSuccess();
        const action = onUndo && { label: translate("common.undo"), onPress: onUndo };
        setMessage({ text, icon: "check-circle", action, isSuccess: true });
      },
      /** `action` is an optional `{ label, onPress }`. */
      showInfo(text, action) {
        setMessage({ text, icon: "information", action });
      },
      showError(error) {
        haptics.signalError();
        setMessage({ text: getErrorMessage(error), icon: "alert-circle" });
      },
      hideSnackbar: () => setMessage(null),
    }),
    [haptics],
  );

  useEffect(() => {
    async function scheduleHiding() {
      const isEnabled = await screenReader.isScreenReaderEnabled();
      setTimeout(
        () => setMessage((currentMessage) => (currentMessage === message ? null : currentMessage)),
        isEnabled ? SCREEN_READER_DURATION_MS : DURATION_MS,
      );
    }

    if (message) {
      screenReader.announceText(message.text);
      scheduleHiding();
    }
  }, [message, screenReader]);

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackMessageContext value={message}>{children}</FeedbackMessageContext>
    </FeedbackActionsContext>
  );
}

export function useFeedback() {
  return useContext(FeedbackActionsContext);
}

export function useFeedbackMessage() {
  return useContext(FeedbackMessageContext);
}
