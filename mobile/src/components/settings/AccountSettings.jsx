import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useExportMutation, useSignOutMutation } from "@/hooks/queries/account";
import { useScanDraft } from "@/hooks/scan/useScanDraft";
import { useIsSuspended } from "@/hooks/sharing/useIsSuspended";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";

import { DisplayNameSheet } from "./DisplayNameSheet";
import { ExportSheet } from "./ExportSheet";

export function AccountSettings() {
  const { displayName } = useProfile();
  const signOutWarning = useSignOutWarning();
  const exportData = useExportMutation();
  const signOut = useSignOutMutation();
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);

  /** The sheet closes first, because iOS cannot dismiss a modal that is presenting a share sheet. */
  function startExport(format) {
    closeOverlay();
    exportData.mutate(format);
  }

  function requestSignOut() {
    if (signOutWarning) {
      setOpenOverlay("signOut");
    } else {
      signOut.mutate();
    }
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon="account-outline"
          title={translate("displayName.label")}
          value={displayName}
          onPress={() => setOpenOverlay("displayName")}
        />
        <ListRow
          icon="export-variant"
          title={translate("dataExport.action")}
          isLoading={exportData.isPending}
          onPress={() => setOpenOverlay("export")}
        />
        <ListRow
          icon="logout"
          title={translate("signOut.action")}
          trailing={null}
          isLoading={signOut.isPending}
          onPress={requestSignOut}
        />
      </RowCard>
      {openOverlay === "displayName" && (
        <DisplayNameSheet onSaved={closeOverlay} onClose={closeOverlay} />
      )}
      {openOverlay === "export" && <ExportSheet onSelect={startExport} onClose={closeOverlay} />}
      {openOverlay === "signOut" && (
        <ConfirmDialog
          {...signOutWarning}
          confirmLabel={translate("signOut.confirm")}
          cancelLabel={translate("signOut.cancel")}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}

/** Returns the icon, title and message of the question to ask before signing out, or null. */
function useSignOutWarning() {
  const { pendingCount } = useSyncStatus();
  const { draft } = useScanDraft();
  const isSuspended = useIsSuspended();
  if (isSuspended) {
    return {
      icon: "account-lock-outline",
      title: translate("signOut.suspendedTitle"),
      message: translate("signOut.suspendedMessage"),
    };
  }
  if (pendingCount > 0) {
    return {
      icon: "cloud-alert-outline",
      title: translate("signOut.title", { count: pendingCount }),
      message: translate("signOut.message"),
    };
  }
  if (draft) {
    return {
      icon: "playlist-remove",
      title: translate("signOut.scanTitle"),
      message: translate("signOut.scanMessage"),
    };
  }
  return null;
}
