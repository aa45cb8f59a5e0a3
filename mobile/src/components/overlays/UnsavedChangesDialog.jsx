import { translate } from "@/constants/i18n";

import { ConfirmDialog } from "./ConfirmDialog";

/** `guard` is the result of `useUnsavedChangesGuard`. */
export function UnsavedChangesDialog({ guard }) {
  if (!guard.isConfirming) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={translate("unsavedChanges.title")}
      message={translate("unsavedChanges.message")}
      confirmLabel={translate("unsavedChanges.discard")}
      cancelLabel={translate("unsavedChanges.keep")}
      onConfirm={guard.confirmLeaving}
      onCancel={guard.cancelLeaving}
    />
  );
}
