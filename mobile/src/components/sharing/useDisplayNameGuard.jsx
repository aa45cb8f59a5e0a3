import { useState } from "react";

import { DisplayNameSheet } from "@/components/settings/DisplayNameSheet";
import { useProfile } from "@/contexts/ProfileContext";

/**
 * `runWithDisplayName(action)` first asks a user who has not confirmed the name that neighbours
 * will see. Render `displayNameSheet`.
 */
export function useDisplayNameGuard() {
  const { displayNameConfirmed } = useProfile();
  const [pendingAction, setPendingAction] = useState(null);

  function handleSaved() {
    setPendingAction(null);
    pendingAction();
  }

  return {
    runWithDisplayName: (action) =>
      displayNameConfirmed ? action() : setPendingAction(() => action),
    displayNameSheet: pendingAction && (
      <DisplayNameSheet onSaved={handleSaved} onClose={() => setPendingAction(null)} />
    ),
  };
}
