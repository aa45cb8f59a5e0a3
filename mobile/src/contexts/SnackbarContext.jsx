import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";

import { useServices } from "./ServicesContext";

const DURATION_MS = 5000;

// Separate contexts, so that showing a message does not re-render the components that show them.
const SnackbarActionsContext = createContext(null);
const SnackbarMessageContext = createContext(null);

export function SnackbarProvider({ children }) {
  const { haptics } = useServices();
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
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(() => setMessage(null), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <SnackbarActionsContext value={actions}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </SnackbarActionsContext>
  );
}

export function useSnackbar() {
  return useContext(SnackbarActionsContext);
}

export function useSnackbarMessage() {
  return useContext(SnackbarMessageContext);
}
