import { useMemo } from "react";

import { useProfile } from "@/contexts/ProfileContext";
import { createAccountStorage } from "@/storage/accountStorage";

export function useAccountStorage() {
  const userId = useProfile().id;
  return useMemo(() => createAccountStorage(userId), [userId]);
}
