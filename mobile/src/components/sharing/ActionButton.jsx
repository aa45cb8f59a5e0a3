import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useSharingAction } from "@/hooks/queries/sharing";
import { useIsOnline } from "@/hooks/useIsOnline";

const DIALOGS = {
  blockUser: { icon: "cancel" },
  cancelListing: { icon: "close-circle-outline" },
  cancelReservation: { icon: "bookmark-remove-outline" },
  declineRequest: { icon: "account-remove-outline" },
  markListingGiven: { icon: "gift-outline", isDestructive: false },
  withdrawRequest: { icon: "undo-variant" },
};

/**
 * Runs an irreversible sharing `action` on `targetId` after asking. Its texts are at
 * `sharing.actions.<action>`, where `name` is the other person.
 */
export function ActionButton({
  action,
  targetId,
  name,
  messageKey = "message",
  component: ButtonComponent = Button,
  onDone,
  ...props
}) {
  const { showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const getText = (key) => translate(`sharing.actions.${action}.${key}`, { name });
  const mutation = useSharingAction(action, {
    onSuccess() {
      showSuccess(getText("done"));
      onDone?.();
    },
  });

  function runAction() {
    setIsConfirming(false);
    mutation.mutate(targetId);
  }

  return (
    <>
      <ButtonComponent
        label={getText("label")}
        disabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={() => setIsConfirming(true)}
        {...props}
      />
      {isConfirming && (
        <ConfirmDialog
          {...DIALOGS[action]}
          title={getText("title")}
          message={getText(messageKey)}
          confirmLabel={getText("label")}
          cancelLabel={translate("sharing.actions.dismiss")}
          onConfirm={runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
