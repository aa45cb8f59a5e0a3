import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef } from "react";
import { StyleSheet } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "@/components/layout/FloatingButton";
import { CardSlice } from "@/components/themed/Card";
import { RefreshControl } from "@/components/themed/RefreshControl";
import { buildListEntries } from "@/domain/listEntries";
import { useManualSync } from "@/hooks/fridge/useManualSync";
import { setSwipedRow } from "@/hooks/store/useSwipedRowStore";

import { AnimatedCell, ListEntriesContext } from "./AnimatedCell";
import { GroupHeader } from "./GroupHeader";

// FlashList would otherwise scroll after the first visible row when an edit moves that row.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * Synced rows in collapsible cards; pulling down syncs. A group is
 * `{ key, title, icon, rows, collapsedSummary?, footer? }`, and `collapsedGroups` a `useKeySet`.
 */
export function GroupedList({
  groups,
  collapsedGroups,
  renderRow,
  dividerInset,
  header,
  emptyState,
}) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { isSyncing, startSync } = useManualSync();
  const { keys: collapsedKeys, toggleKey } = collapsedGroups;
  const entries = useMemo(() => buildListEntries(groups, collapsedKeys), [groups, collapsedKeys]);

  function renderEntry({ item: { type, group, row, position, isCollapsed, isLast } }) {
    if (type === "footer") {
      return (
        <CardSlice isLast dividerInset={0}>
          {group.footer}
        </CardSlice>
      );
    }
    if (type === "header") {
      return (
        <CardSlice isFirst isLast={isLast}>
          <GroupHeader
            group={group}
            isCollapsed={isCollapsed}
            onPress={() => toggleKey(group.key)}
          />
        </CardSlice>
      );
    }
    return (
      <CardSlice isLast={isLast} dividerInset={position === 1 ? 0 : dividerInset}>
        {renderRow(row)}
      </CardSlice>
    );
  }

  return (
    <ListEntriesContext value={entries}>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedRow(null)}
        refreshControl={<RefreshControl refreshing={isSyncing} onRefresh={startSync} />}
        contentContainerStyle={styles.content}
      />
    </ListEntriesContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
