import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Intercepts every way of leaving the screen while `hasChanges` is true. Pass the result to
 * `UnsavedChangesDialog`, and call `allowLeaving` before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasChanges) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    cancelLeaving: () => setBlockedAction(null),
    confirmLeaving() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
