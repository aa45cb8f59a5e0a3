import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Vibrates and announces `message` when it appears, because iOS has no live regions. */
export function useErrorFeedback(message) {
  const { haptics, screenReader } = useServices();
  useEffect(() => {
    if (message) {
      haptics.signalError();
      screenReader.announceText(message);
    }
  }, [message, haptics, screenReader]);
}
