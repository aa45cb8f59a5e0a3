import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useDeleteAccountMutation } from "@/hooks/queries/account";

export function DeleteAccountCard({ style }) {
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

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
          message={translate("deleteAccount.message")}
          confirmLabel={translate("deleteAccount.action")}
          cancelLabel={translate("deleteAccount.cancel")}
          isLoading={deleteAccount.isPending}
          error={deleteAccount.error}
          onConfirm={() => deleteAccount.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
