import { apiClient } from "./client";

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Holds a WebSocket open and calls `onTopic(topic)` for each event. Events are not replayed, so
 * `onOpen` should fetch what was missed. Returns a function that closes the socket for good.
 */
export function subscribeToEvents({ accessToken, onOpen, onTopic, onClose }) {
  const url = apiClient.getUri({ url: "/events" }).replace(/^http/, "ws");
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimeoutId;
  let socket;

  function openSocket() {
    socket = new WebSocket(url, ["bearer", accessToken]);
    socket.onopen = () => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onOpen();
    };
    socket.onmessage = (event) => onTopic(JSON.parse(event.data).topic);
    socket.onclose = () => {
      reconnectTimeoutId = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      onClose();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.onclose = null;
    // Android ignores `close` while the socket is connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
