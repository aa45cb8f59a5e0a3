import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { HistoryList } from "@/components/history/HistoryList";
import { HistoryPlaceholder } from "@/components/history/HistoryPlaceholder";
import { HistorySummaryCard } from "@/components/history/HistorySummaryCard";
import { MostDiscardedCard } from "@/components/history/MostDiscardedCard";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { LoadingPlaceholder, PlaceholderRows } from "@/components/states/LoadingPlaceholder";
import { OfflineNotice } from "@/components/states/OfflineState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useHistoryQuery, useHistorySummaryQuery } from "@/hooks/queries/history";
import { useButlerLine } from "@/hooks/useButler";
import { useIsOnline } from "@/hooks/useIsOnline";

const FILTER_STATUSES = [null, "used", "shared", "discarded"];

export function HistoryScreen() {
  return (
    <Screen header={<StackHeader title={translate("history.title")} />}>
      <HistoryContent />
    </Screen>
  );
}

function HistoryContent() {
  const [status, setStatus] = useState(null);
  const itemsQuery = useHistoryQuery(status);
  const summaryQuery = useHistorySummaryQuery();

  const queryWithoutData = [itemsQuery, summaryQuery].find((query) => !query.data);
  if (queryWithoutData) {
    const refetch = () => Promise.all([itemsQuery.refetch(), summaryQuery.refetch()]);
    return (
      <QueryFallback
        query={{ error: queryWithoutData.error, refetch }}
        offlineMessage={translate("history.offline")}
        placeholder={<HistoryPlaceholder />}
      />
    );
  }
  const { data: items, isPlaceholderData, isPaused } = itemsQuery;
  if (!status && !isPlaceholderData && items.length === 0) {
    return <EmptyHistory />;
  }
  const emptyState = isPlaceholderData
    ? !isPaused && (
        <LoadingPlaceholder>
          <PlaceholderRows rowCount={3} />
        </LoadingPlaceholder>
      )
    : status && <NoMatches status={status} onClear={() => setStatus(null)} />;

  return (
    <HistoryList
      query={itemsQuery}
      status={status}
      header={<HistoryHeader summary={summaryQuery.data} status={status} onFilter={setStatus} />}
      emptyState={emptyState}
    />
  );
}

function HistoryHeader({ summary, status, onFilter }) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineNotice message={translate("history.offlineNotice")} />}
      <HistorySummaryCard summary={summary} />
      {summary.mostDiscarded.length > 0 && <MostDiscardedCard foods={summary.mostDiscarded} />}
      <ChipRow>
        {FILTER_STATUSES.map((filterStatus) => (
          <Chip
            key={filterStatus}
            label={translate(`history.filters.${filterStatus ?? "all"}`)}
            isSelected={filterStatus === status}
            onPress={() => onFilter(filterStatus)}
          />
        ))}
      </ChipRow>
    </>
  );
}

function EmptyHistory() {
  const navigation = useNavigation();
  const message = useButlerLine("history.emptyMessage");
  return (
    <StateView icon="chart-bar" title={translate("history.emptyTitle")} message={message}>
      <Button
        label={translate("history.openFridge")}
        onPress={() => navigation.popTo("Tabs", { screen: "Fridge" })}
      />
    </StateView>
  );
}

function NoMatches({ status, onClear }) {
  return (
    <View style={styles.noMatches}>
      <ButlerAvatar pose="searching" size={64} />
      <Text variant="titleMedium">{translate(`history.noMatches.${status}`)}</Text>
      <TextButton label={translate("history.showAll")} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  noMatches: { alignItems: "center", gap: 6, paddingVertical: 20 },
});
