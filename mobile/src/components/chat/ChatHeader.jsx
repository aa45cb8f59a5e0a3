import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { BackButton } from "@/components/layout/StackHeader";
import { ActionButton } from "@/components/sharing/ActionButton";
import { SafetyActions } from "@/components/sharing/SafetyActions";
import { Divider } from "@/components/themed/Divider";
import { Icon } from "@/components/themed/Icon";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { joinDetails, translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { getOtherParty, getRequestStatus } from "@/domain/listings";
import { formatPickupWindow } from "@/domain/listingText";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";

export function ChatHeader({ request }) {
  const navigation = useNavigation();
  const userId = useProfile().id;
  const hasAvatar = !useIsWindowNarrow();
  const neighbour = getOtherParty(request, userId);
  const { listing } = request;
  const isReserved = request.isLive && listing.state === "reserved";
  const canMarkGiven = isReserved && listing.sharer.id === userId;

  return (
    <>
      <View style={styles.titleRow}>
        <BackButton />
        {hasAvatar && <InitialAvatar name={neighbour.displayName} size={36} />}
        <Text role="heading" variant="titleLarge" numberOfLines={1} style={styles.name}>
          {neighbour.displayName}
        </Text>
        <SafetyActions
          neighbour={neighbour}
          reportTarget={{ targetType: "user", requestId: request.id }}
          onBlocked={() => navigation.popTo("Tabs", { screen: "Share" })}
        />
      </View>
      <View style={styles.listingRow}>
        <ListingLink request={request} isReserved={isReserved} hasChevron={!canMarkGiven} />
        {canMarkGiven && (
          <ActionButton
            action="markListingGiven"
            targetId={listing.id}
            name={neighbour.displayName}
            variant="tonal"
            isSmall
          />
        )}
      </View>
      <Divider />
    </>
  );
}

function ListingLink({ request, isReserved, hasChevron }) {
  const navigation = useNavigation();
  const today = useToday();
  const { listing } = request;
  const status = request.isLive ? listing.state : getRequestStatus(request, listing);
  const subtitle = joinDetails(
    translate(`sharing.status.${status}`),
    isReserved && formatPickupWindow(listing, today),
  );
  return (
    <Touchable
      label={`${listing.title}, ${subtitle}`}
      onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id }, { pop: true })}
      style={styles.link}
    >
      <FoodTile food={listing} photoKey={listing.photoKey} size={44} />
      <View style={styles.linkTexts}>
        <Text variant="titleMedium" numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    paddingLeft: 8,
    paddingRight: 16,
  },
  name: { flex: 1, minWidth: 48, marginHorizontal: 8 },
  listingRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingBottom: 8,
  },
  link: { flex: 1, minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12 },
  linkTexts: { flex: 1 },
});
