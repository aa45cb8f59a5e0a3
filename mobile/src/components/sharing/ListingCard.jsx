import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { CountBadge } from "@/components/themed/CountBadge";
import { IconText } from "@/components/themed/IconText";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { describeEntry } from "@/domain/listingEntries";
import { formatPickupWindow } from "@/domain/listingText";
import { useFontScale } from "@/hooks/useFontScale";

import { ListingBadge } from "./ListingBadge";

/** `entry` comes from domain/listingEntries.js. */
export function ListingCard({ entry, style }) {
  const navigation = useNavigation();
  const { listing, subtitle, highlight, distance, status, unreadCount, route } = entry;
  const pickupWindow = formatPickupWindow(listing, useToday());
  const minTitleWidth = 110 * useFontScale();

  return (
    <Touchable
      label={describeEntry(entry, pickupWindow)}
      background="surface"
      border="outlineVariant"
      onPress={() => navigation.navigate(route.name, route.params)}
      style={[styles.card, style]}
    >
      <View>
        <FoodTile food={listing} photoKey={listing.photoKey} size={76} />
        <CountBadge count={unreadCount} style={styles.unreadCount} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text
            variant="titleMedium"
            weight="bold"
            numberOfLines={2}
            style={[styles.title, { flexBasis: minTitleWidth }]}
          >
            {listing.title}
          </Text>
          {status && <ListingBadge status={status} />}
        </View>
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {subtitle}
          {highlight && translate("common.detailSeparator")}
          {highlight && (
            <Text color="primary" weight="bold">
              {highlight}
            </Text>
          )}
        </Text>
        <View style={styles.facts}>
          {distance && <IconText icon="map-marker" text={distance} color="primary" weight="bold" />}
          <IconText icon="clock-outline" text={pickupWindow} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    marginBottom: 10,
    padding: 10,
    borderRadius: 20,
  },
  unreadCount: { position: "absolute", top: -4, right: -6 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
  title: { flexGrow: 1, maxWidth: "100%" },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, marginTop: 3 },
});
