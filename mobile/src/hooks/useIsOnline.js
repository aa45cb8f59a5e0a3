import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False while the phone has no network or requests get no response. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
