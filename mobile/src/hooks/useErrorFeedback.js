import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useServices } from "@/contexts/ServicesContext";

/** Vibrates and announces `message` when it appears, because iOS has no live regions. */
export function useErrorFeedback(message) {
  const { haptics } = useServices();
  useEffect(() => {
    if (message) {
      haptics.signalError();
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, haptics]);
}
