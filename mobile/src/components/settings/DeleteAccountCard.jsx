import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useDeleteAccountMutation } from "@/hooks/queries/account";
import { useHouseholdQuery } from "@/hooks/queries/household";
import { useIsSuspended } from "@/hooks/sharing/useIsSuspended";

export function DeleteAccountCard({ style }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const message = useDeletionMessage();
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
      {isConfirming && <DeletionDialog message={message} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

function DeletionDialog({ message, onCancel }) {
  const deleteAccount = useDeleteAccountMutation();
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={translate("deleteAccount.title")}
      message={message}
      confirmLabel={translate("deleteAccount.action")}
      cancelLabel={translate("deleteAccount.cancel")}
      isLoading={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={() => deleteAccount.mutate()}
      onCancel={onCancel}
    />
  );
}

function useDeletionMessage() {
  const hasOtherMembers = useHouseholdQuery().data?.members.length > 1;
  const isSuspended = useIsSuspended();
  const sentences = [
    translate("deleteAccount.message"),
    hasOtherMembers && translate("deleteAccount.householdNote"),
    isSuspended && translate("deleteAccount.suspensionNote"),
  ];
  return sentences.filter(Boolean).join(" ");
}
