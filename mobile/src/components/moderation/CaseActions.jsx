import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useModerationActionMutation } from "@/hooks/queries/moderation";

const TARGET_ACTIONS = {
  listing: ["hide_listing", "suspend_user", "dismiss"],
  user: ["suspend_user", "dismiss"],
};
const BUTTON_VARIANTS = { hide_listing: "tonal", suspend_user: "dangerTonal", dismiss: "neutral" };
const CONFIRMATION_ICONS = { hide_listing: "eye-off-outline", suspend_user: "account-off-outline" };

export function CaseActions({ reportCase: { targetType, targetId, subject } }) {
  const mutation = useModerationActionMutation();
  const [actionToConfirm, setActionToConfirm] = useState(null);
  const name = subject.displayName;

  function applyAction(action) {
    setActionToConfirm(null);
    mutation.mutate({ action, targetType, targetId });
  }

  return (
    <View style={styles.buttons}>
      {TARGET_ACTIONS[targetType].map((action) => (
        <Button
          key={action}
          isSmall
          label={translate(`moderation.actions.${action}`)}
          variant={BUTTON_VARIANTS[action]}
          isLoading={mutation.isPending && mutation.variables.action === action}
          onPress={() => (action === "dismiss" ? applyAction(action) : setActionToConfirm(action))}
          style={styles.button}
        />
      ))}
      {actionToConfirm && (
        <ConfirmDialog
          icon={CONFIRMATION_ICONS[actionToConfirm]}
          title={translate(`moderation.confirmations.${actionToConfirm}.title`, { name })}
          message={translate(`moderation.confirmations.${actionToConfirm}.message`, { name })}
          confirmLabel={translate(`moderation.actions.${actionToConfirm}`)}
          onConfirm={() => applyAction(actionToConfirm)}
          onCancel={() => setActionToConfirm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
