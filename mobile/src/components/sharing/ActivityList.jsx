import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/layout/FloatingButton";
import { PagedList } from "@/components/lists/PagedList";
import { CardSlice } from "@/components/themed/Card";
import { CountBadge } from "@/components/themed/CountBadge";
import { ListRow } from "@/components/themed/ListRow";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { joinDetails, translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { toCalendarDate } from "@/domain/dates";
import { formatInlineDay } from "@/domain/dateText";
import { describeEntry } from "@/domain/listingEntries";

import { ListingBadge } from "./ListingBadge";
import { ListingCard } from "./ListingCard";

/** Shows live `entries` as cards and past ones as rows. The server sends live ones first. */
export function ActivityList({ query, entries, liveTitle }) {
  function renderEntry({ item: entry, index }) {
    const isSectionStart = entry.isLive !== entries[index - 1]?.isLive;
    const sectionTitle = entry.isLive ? liveTitle : translate("sharing.past");
    return (
      <>
        {isSectionStart && <GroupLabel title={sectionTitle} style={styles.sectionTitle} />}
        {entry.isLive ? (
          <ListingCard entry={entry} />
        ) : (
          <CardSlice isFirst={isSectionStart} isLast={index === entries.length - 1}>
            <PastRow entry={entry} />
          </CardSlice>
        )}
      </>
    );
  }

  return (
    <PagedList
      query={query}
      contentContainerStyle={styles.list}
      data={entries}
      getItemType={(entry) => (entry.isLive ? "live" : "past")}
      renderItem={renderEntry}
    />
  );
}

function PastRow({ entry }) {
  const navigation = useNavigation();
  const { listing, subtitle, status, unreadCount, route } = entry;
  const day = formatInlineDay(toCalendarDate(entry.timestamp), useToday());
  return (
    <ListRow
      label={describeEntry(entry)}
      leading={
        <View>
          <FoodTile food={listing} />
          <CountBadge count={unreadCount} style={styles.unreadCount} />
        </View>
      }
      title={listing.title}
      subtitle={joinDetails(subtitle, day)}
      trailing={<ListingBadge status={status} />}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  sectionTitle: { marginBottom: 8 },
  unreadCount: { position: "absolute", top: -5, right: -8 },
});
