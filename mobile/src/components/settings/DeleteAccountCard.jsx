import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useDeleteAccountMutation } from "@/hooks/queries/account";

export function DeleteAccountCard({ style }) {
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isSuspended = useProfile().status === "suspended";
  const message = translate("deleteAccount.message");

  function closeDialog() {
    setIsConfirming(false);
    deleteAccount.reset();
  }

  return (
    <>
      <RowCard style={style}>
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={translate("deleteAccount.action")}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      {isConfirming && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={translate("deleteAccount.title")}
          message={isSuspended ? translate("deleteAccount.suspendedMessage", { message }) : message}
          confirmLabel={translate("deleteAccount.action")}
          cancelLabel={translate("deleteAccount.cancel")}
          isLoading={deleteAccount.isPending}
          error={deleteAccount.error}
          onConfirm={() => deleteAccount.mutate()}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
