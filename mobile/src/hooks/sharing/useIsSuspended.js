import { useProfile } from "@/contexts/ProfileContext";

export function useIsSuspended() {
  return useProfile().status === "suspended";
}
