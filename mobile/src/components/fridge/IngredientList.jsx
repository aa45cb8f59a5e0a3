import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ButlerSummaryCard } from "@/components/alerts/ButlerSummaryCard";
import { SearchBar } from "@/components/inputs/SearchBar";
import { GroupedList } from "@/components/lists/GroupedList";
import { ScanDraftNotice } from "@/components/scan/ScanDraftNotice";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { translate } from "@/constants/i18n";
import { STORAGE_ICONS } from "@/constants/icons";
import { findIngredientListing } from "@/domain/listings";
import { useHouseholdListings } from "@/hooks/queries/sharing";
import { useIsOnline } from "@/hooks/useIsOnline";

import { IngredientRow } from "./IngredientRow";
import { NoResults } from "./NoResults";

export function IngredientList({ view, selection, actions }) {
  const navigation = useNavigation();
  const listings = useHouseholdListings();
  const groups = useMemo(() => view.groups.map(buildListGroup), [view.groups]);
  const openDetail = useCallback(
    (ingredientId) => navigation.navigate("IngredientDetail", { ingredientId }),
    [navigation],
  );

  return (
    <GroupedList
      groups={groups}
      collapsedGroups={view.collapsedGroups}
      header={<ListHeader view={view} />}
      emptyState={<NoResults view={view} />}
      renderRow={(ingredient) => (
        <IngredientRow
          ingredient={ingredient}
          listingState={findIngredientListing(listings, ingredient)?.state}
          actions={actions}
          isSelecting={selection.isSelecting}
          isSelected={selection.selectedIds.has(ingredient.id)}
          onOpen={openDetail}
          onToggle={selection.toggleRow}
        />
      )}
    />
  );
}

function ListHeader({ view }) {
  const isOnline = useIsOnline();
  return (
    <View style={styles.header}>
      <SyncNotices />
      {/* The card gives its space to the offline notice, and to results above the keyboard. */}
      {isOnline && view.query === "" && <ButlerSummaryCard />}
      <ScanDraftNotice />
      <SearchBar
        label={translate("fridge.search")}
        value={view.query}
        onChangeText={view.setQuery}
      />
      <ChipRow>
        {Object.entries(view.rowsByFilter).map(([filter, rows]) => (
          <Chip
            key={filter}
            label={translate(`fridge.filters.${filter}`)}
            count={rows.length}
            isSelected={filter === view.filter}
            onPress={() => view.setFilter(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function buildListGroup({ storage, rows, attentionCount }) {
  return {
    key: storage,
    title: translate(`storage.${storage}`),
    icon: STORAGE_ICONS[storage],
    rows,
    collapsedSummary:
      attentionCount > 0 && translate("fridge.needAttention", { count: attentionCount }),
  };
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 10 },
});
