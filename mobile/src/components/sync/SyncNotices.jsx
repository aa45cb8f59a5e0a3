import { StyleSheet, View } from "react-native";

import { OfflineNotice } from "@/components/states/OfflineState";
import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useReplica, useSyncEngine } from "@/contexts/SyncContext";
import { getErrorMessage } from "@/domain/errorText";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";
import { useIsOnline } from "@/hooks/useIsOnline";
import { describeRejections } from "@/sync/rejectionText";

/** The banners above a synced list. Renders nothing, not even `style`, while all is well. */
export function SyncNotices({ style }) {
  const { syncNow, dismissRejections, dismissRemovalNotice } = useSyncEngine();
  const { hasSynced, pendingCount, isSyncing, error } = useSyncStatus();
  const rejections = useReplica((state) => state.rejections);
  const hasRemovalNotice = useReplica((state) => state.checkpoint.hasRemovalNotice);
  const isOnline = useIsOnline();
  const { showError } = useFeedback();
  // With nothing to list, the screen shows the failure as its own error state.
  const hasFailed =
    isOnline && error && error.code !== "offline" && (hasSynced || pendingCount > 0);

  if (isOnline && !hasFailed && !hasRemovalNotice && rejections.length === 0) {
    return null;
  }
  return (
    <View style={[styles.notices, style]}>
      {!isOnline && <OfflineNotice message={translate("sync.offline", { count: pendingCount })} />}
      {hasFailed && (
        <ActionNotice
          tone="warning"
          icon="cloud-alert-outline"
          title={translate("sync.failed.title")}
          message={describeFailure(error, pendingCount)}
          actionLabel={translate(isSyncing ? "sync.failed.retrying" : "common.tryAgain")}
          onAction={() => syncNow()}
        />
      )}
      {hasRemovalNotice && (
        <ActionNotice
          tone="primary"
          icon="home-remove-outline"
          title={translate("sync.removed.title")}
          message={translate("sync.removed.message")}
          actionLabel={translate("sync.removed.dismiss")}
          onAction={() => dismissRemovalNotice().catch(showError)}
        />
      )}
      {rejections.length > 0 && (
        <ActionNotice
          tone="error"
          icon="alert-circle-outline"
          title={translate("sync.rejected.title", { count: rejections.length })}
          message={describeRejections(rejections)}
          actionLabel={translate("sync.rejected.dismiss")}
          onAction={() => dismissRejections().catch(showError)}
        />
      )}
    </View>
  );
}

function ActionNotice({ tone, actionLabel, onAction, ...props }) {
  return (
    <Notice tone={tone} {...props}>
      <TextButton label={actionLabel} color={tone} style={styles.action} onPress={onAction} />
    </Notice>
  );
}

function describeFailure(error, pendingCount) {
  return error.code === "device_storage_failed"
    ? getErrorMessage(error)
    : translate("sync.failed.message", { count: pendingCount });
}

const styles = StyleSheet.create({
  notices: { gap: 8 },
  action: { alignSelf: "flex-start" },
});
