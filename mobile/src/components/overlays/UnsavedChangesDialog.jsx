import { translate } from "@/constants/i18n";

import { ConfirmDialog } from "./ConfirmDialog";

/** `guard` is the result of `useUnsavedChangesGuard`. */
export function UnsavedChangesDialog({ guard }) {
  return (
    guard.isConfirming && (
      <DiscardChangesDialog onConfirm={guard.confirmLeaving} onCancel={guard.cancelLeaving} />
    )
  );
}

export function DiscardChangesDialog({ onConfirm, onCancel }) {
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={translate("unsavedChanges.title")}
      message={translate("unsavedChanges.message")}
      confirmLabel={translate("unsavedChanges.discard")}
      cancelLabel={translate("unsavedChanges.keep")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
