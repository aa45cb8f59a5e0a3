import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { PagedList } from "@/components/lists/PagedList";
import { CardSlice } from "@/components/themed/Card";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { formatDayHeading } from "@/domain/dateText";
import { describePastItem, groupByDay } from "@/domain/history";
import { buildListEntries } from "@/domain/listEntries";
import { useIngredients } from "@/hooks/sync/rows";

import { FoodRow } from "./FoodRow";
import { HistoryItemSheet } from "./HistoryItemSheet";
import { OutcomeBadge } from "./OutcomeBadge";

export function HistoryList({ query, status, header, emptyState }) {
  const today = useToday();
  const entries = useHistoryEntries(query.data, status);
  const [openItem, setOpenItem] = useState(null);

  function renderEntry({ item: { type, key, row, position, isLast } }) {
    if (type === "header") {
      return <GroupLabel title={formatDayHeading(key, today)} style={styles.day} />;
    }
    return (
      <CardSlice isFirst={position === 1} isLast={isLast}>
        <FoodRow
          food={row}
          details={describePastItem(row)}
          statusText={translate(`history.outcomes.${row.status}`)}
          badge={<OutcomeBadge status={row.status} />}
          onPress={() => setOpenItem(row)}
        />
      </CardSlice>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
      />
      {openItem && <HistoryItemSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}

/** Hides items that were put back, and those of the previous filter, until the server's reply. */
function useHistoryEntries(items, status) {
  const ingredients = useIngredients();
  return useMemo(() => {
    const activeIds = new Set(ingredients.map((ingredient) => ingredient.id));
    const visibleItems = items.filter(
      (item) => !activeIds.has(item.id) && (!status || item.status === status),
    );
    return buildListEntries(groupByDay(visibleItems), new Set());
  }, [items, status, ingredients]);
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 4, paddingBottom: 6 },
  day: { marginBottom: 6 },
});
