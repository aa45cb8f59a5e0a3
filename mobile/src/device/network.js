import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** Calls `listener(isConnected)` with the current state and on each change. Returns `unsubscribe`. */
export function subscribeToNetwork(listener) {
  const handleState = (state) => listener(state.isConnected !== false);
  getNetworkStateAsync().then(handleState);
  const subscription = addNetworkStateListener(handleState);
  return () => subscription.remove();
}
