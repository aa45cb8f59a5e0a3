// `onlineManager` holds the app's one online flag. The device's network state sets it, and so does
// every request, because a phone can report a connection on which all requests time out.
import { onlineManager } from "@tanstack/react-query";

import { apiClient } from "./client";

const PROBE_INTERVAL_MS = 5000;

/** Sends a request whose outcome updates the online flag. */
export async function probeConnection() {
  await Promise.allSettled([apiClient.get("/health/live", { timeout: PROBE_INTERVAL_MS })]);
}

/** Keeps the online flag current. Returns a function that stops monitoring. */
export function monitorConnectivity(network) {
  const unsubscribe = network.subscribeToNetwork((isConnected) =>
    onlineManager.setOnline(isConnected),
  );
  const intervalId = setInterval(() => {
    if (!onlineManager.isOnline()) {
      probeConnection();
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(intervalId);
  };
}
