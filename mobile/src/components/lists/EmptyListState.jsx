import { StyleSheet, View } from "react-native";

import { QueryFallback } from "@/components/states/QueryFallback";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { useSyncEngine } from "@/contexts/SyncContext";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";
import { useButlerLine } from "@/hooks/useButler";

/**
 * A synced list without rows. Until the first sync it is not known to be empty, so it shows the
 * loading, error or offline state instead of `children`.
 */
export function EmptyListState({ notice, children, ...fallbackProps }) {
  const { hasSynced, error } = useSyncStatus();
  const { syncNow } = useSyncEngine();
  const offlineMessage = useButlerLine("fridge.offlineLine");

  if (!hasSynced) {
    return (
      <QueryFallback
        query={{ error, refetch: syncNow }}
        offlineMessage={offlineMessage}
        {...fallbackProps}
      />
    );
  }
  return (
    <>
      <View style={styles.notices}>
        <SyncNotices />
        {notice}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 10, paddingHorizontal: 16 },
});
