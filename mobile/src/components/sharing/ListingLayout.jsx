import { StyleSheet, View } from "react-native";

import { FoodHero } from "@/components/artwork/FoodHero";
import { DetailScreen, DetailTitle } from "@/components/layout/DetailScreen";
import { OfflineNotice } from "@/components/states/OfflineState";
import { QueryRefreshControl } from "@/components/states/QueryRefreshControl";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ListingBadge } from "./ListingBadge";
import { PastDateNotice } from "./PastDateNotice";

/** What both sides of Listing detail share. `summary` sits between title and description. */
export function ListingLayout({ query, summary, children, ...props }) {
  const isOnline = useIsOnline();
  const listing = query.data;
  return (
    <DetailScreen
      title={listing.title}
      hero={<FoodHero food={listing} photoKey={listing.photoKey} photoLabel={listing.title} />}
      refreshControl={<QueryRefreshControl query={query} />}
      {...props}
    >
      <View style={styles.introduction}>
        <View style={styles.titleRow}>
          <DetailTitle title={listing.title} style={styles.title} />
          <ListingBadge status={listing.state} />
        </View>
        {summary}
        {listing.description !== "" && <Text variant="bodyLarge">{listing.description}</Text>}
      </View>
      {!isOnline && <OfflineNotice message={translate("sharing.offlineNotice")} />}
      <PastDateNotice listing={listing} />
      {children}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8, paddingHorizontal: 4 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 6,
  },
  title: { maxWidth: "100%" },
});
