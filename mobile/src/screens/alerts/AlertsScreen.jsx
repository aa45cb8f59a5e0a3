import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { DigestCard } from "@/components/alerts/DigestCard";
import { NotificationPermissionNotice } from "@/components/alerts/NotificationPermissionNotice";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { PagedList } from "@/components/lists/PagedList";
import { OfflineNotice } from "@/components/states/OfflineState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useProfile } from "@/contexts/ProfileContext";
import { formatHour } from "@/domain/dateText";
import {
  useDigestsQuery,
  useMarkDigestsReadMutation,
  useUnreadAlertCount,
} from "@/hooks/queries/alerts";
import { useButlerLine } from "@/hooks/useButler";
import { useIsOnline } from "@/hooks/useIsOnline";

export function AlertsScreen({ navigation }) {
  const query = useDigestsQuery();
  const digests = query.data;
  const { mutate: markRead } = useMarkDigestsReadMutation();
  const hasUnreadDigest = digests?.some((digest) => !digest.read);

  // Marking on leaving keeps the "New" badges for the whole visit.
  useEffect(() => {
    if (hasUnreadDigest) {
      return navigation.addListener("beforeRemove", () => markRead({}));
    }
  }, [hasUnreadDigest, navigation, markRead]);

  return (
    <Screen
      header={<StackHeader title={translate("alerts.title")} trailing={<MarkAllReadButton />} />}
    >
      {!digests && <QueryFallback query={query} offlineMessage={translate("alerts.offline")} />}
      {digests?.length === 0 && (
        <EmptyInbox onOpenSettings={() => navigation.navigate("Settings")} />
      )}
      {digests?.length > 0 && (
        <PagedList
          query={query}
          renderItem={({ item }) => <DigestCard digest={item} />}
          ListHeaderComponent={InboxNotice}
        />
      )}
    </Screen>
  );
}

function MarkAllReadButton() {
  const { showError } = useFeedback();
  const isOnline = useIsOnline();
  const markRead = useMarkDigestsReadMutation();
  return (
    useUnreadAlertCount() > 0 && (
      <TextButton
        label={translate("alerts.markAllRead")}
        disabled={!isOnline || markRead.isPending}
        onPress={() => markRead.mutate({}, { onError: showError })}
      />
    )
  );
}

function InboxNotice() {
  return useIsOnline() ? (
    <NotificationPermissionNotice style={styles.listNotice} />
  ) : (
    <OfflineNotice message={translate("alerts.offlineNotice")} style={styles.listNotice} />
  );
}

function EmptyInbox({ onOpenSettings }) {
  const time = formatHour(useProfile().alertHour);
  const message = useButlerLine("alerts.emptyMessage", { time });
  return (
    <>
      <NotificationPermissionNotice style={styles.emptyNotice} />
      <StateView
        pose="happy"
        icon="bell-outline"
        title={translate("alerts.emptyTitle")}
        message={message}
      >
        <Button
          label={translate("alerts.openSettings")}
          icon="clock-outline"
          variant="tonal"
          onPress={onOpenSettings}
        />
      </StateView>
    </>
  );
}

const styles = StyleSheet.create({
  listNotice: { marginBottom: 6 },
  emptyNotice: { marginHorizontal: 16 },
});
