import { useState } from "react";

import { useProfile } from "@/contexts/ProfileContext";

/**
 * `runWithDisplayName(action)` defers `action` until the user has confirmed the name that
 * neighbours see. Meanwhile, `nameSheetProps` holds the props of the DisplayNameSheet to render.
 */
export function useDisplayNameGuard() {
  const { displayNameConfirmed } = useProfile();
  const [pendingAction, setPendingAction] = useState(null);

  function runWithDisplayName(action) {
    if (displayNameConfirmed) {
      action();
    } else {
      setPendingAction(() => action);
    }
  }

  function handleSaved() {
    setPendingAction(null);
    pendingAction();
  }

  return {
    runWithDisplayName,
    nameSheetProps: pendingAction && {
      onSaved: handleSaved,
      onClose: () => setPendingAction(null),
    },
  };
}
