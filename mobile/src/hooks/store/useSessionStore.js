import { useStore } from "zustand";

import { sessionStore } from "@/api/session";

export function useSessionStore(selector) {
  return useStore(sessionStore, selector);
}

export function useAccessToken() {
  return useSessionStore((state) => state.tokens?.accessToken);
}
