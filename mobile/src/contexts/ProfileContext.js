import { createContext, useContext } from "react";

export const ProfileContext = createContext(null);

/** @returns {import("@/api/schema").Profile} Null only on the sign-in screens. */
export function useProfile() {
  return useContext(ProfileContext);
}
