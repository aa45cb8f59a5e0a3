import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useModerationActionMutation } from "@/hooks/queries/moderation";

const APPEARANCES = {
  hide_listing: { variant: "tonal", icon: "eye-off-outline", isDestructive: true },
  suspend_user: { variant: "dangerTonal", icon: "account-off-outline", isDestructive: true },
  dismiss: { variant: "neutral", icon: "flag-off-outline", isDestructive: false },
  lift_suspension: { variant: "tonal", icon: "account-check-outline", isDestructive: false },
};

/** Applies `action` to `{ targetType, targetId }` after asking. `name` is the affected user's. */
export function ModerationButton({ action, target, name, onConfirmed, ...props }) {
  const mutation = useModerationActionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { variant, ...dialogProps } = APPEARANCES[action];
  const label = translate(`moderation.actions.${action}`);

  function applyAction() {
    setIsConfirming(false);
    mutation.mutate({ action, ...target });
    onConfirmed?.();
  }

  return (
    <>
      <Button
        label={label}
        variant={variant}
        isSmall
        isLoading={mutation.isPending}
        onPress={() => setIsConfirming(true)}
        {...props}
      />
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          title={translate(`moderation.confirmations.${action}.title`, { name })}
          message={translate(`moderation.confirmations.${action}.message`, { name })}
          confirmLabel={label}
          onConfirm={applyAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
