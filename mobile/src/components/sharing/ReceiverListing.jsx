import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/themed/Card";
import { Divider } from "@/components/themed/Divider";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { FactRow } from "@/components/themed/ListRow";
import { Notice } from "@/components/themed/Notice";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { formatTimeAgo } from "@/domain/dateText";
import { describeFoodDate } from "@/domain/ingredientText";
import { findCurrentRequest, getRequestStatus, isPickupOverdue } from "@/domain/listings";
import { formatDistance, formatPickupWindow } from "@/domain/listingText";

import { ActionButton } from "./ActionButton";
import { AddToFridgeButton } from "./AddToFridgeButton";
import { AreaPreview } from "./AreaPreview";
import { ButtonRow } from "./ButtonRow";
import { ChatButton } from "./ChatButton";
import { STATUS_APPEARANCES } from "./ListingBadge";
import { ListingLayout } from "./ListingLayout";
import { RequestForm } from "./RequestForm";
import { SafetyActions } from "./SafetyActions";

export function ReceiverListing({ query }) {
  const listing = query.data;
  const request = findCurrentRequest(listing);
  const status = request && getRequestStatus(request, listing);
  const noticeStatus = status ?? (listing.state === "reserved" && "reserved");
  const endedChats = listing.requests.filter(({ acceptedAt, isLive }) => acceptedAt && !isLive);

  return (
    <ListingLayout query={query} footer={renderFooter(listing, request, status)}>
      {noticeStatus && (
        <Notice
          {...STATUS_APPEARANCES[noticeStatus]}
          message={translate(`sharing.receiverNotices.${noticeStatus}`, {
            name: listing.sharer.displayName,
          })}
        />
      )}
      {status === "accepted" && isPickupOverdue(listing) && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={translate("sharing.receiverNotices.overdue")}
        />
      )}
      {endedChats.map((endedRequest) => (
        <ChatButton key={endedRequest.id} request={endedRequest} variant="tonal" isSmall />
      ))}
      <SharerRow listing={listing} />
      <Facts listing={listing} />
    </ListingLayout>
  );
}

/** Returns null when there is no action, so that the screen has no empty footer. */
function renderFooter(listing, request, status) {
  if (status === "collected") {
    return <AddToFridgeButton listing={listing} />;
  }
  if (request?.isLive) {
    return (
      <ButtonRow>
        <ActionButton
          action="withdrawRequest"
          targetId={request.id}
          name={listing.sharer.displayName}
          variant={status === "accepted" ? "dangerText" : "dangerTonal"}
        />
        {status === "accepted" && <ChatButton request={request} />}
      </ButtonRow>
    );
  }
  const canRequest = listing.state === "open" && status !== "declined";
  return canRequest ? <RequestForm key={request?.id} listingId={listing.id} /> : null;
}

function Facts({ listing }) {
  const today = useToday();
  const { distanceKm, storage } = listing;
  const facts = [
    { name: "quantity", icon: "package-variant-closed", value: listing.quantityText },
    { name: "date", icon: "calendar-blank-outline", value: describeFoodDate(listing, today) },
    { name: "pickup", icon: "clock-outline", value: formatPickupWindow(listing, today) },
    { name: "category", icon: "shape-outline", value: translate(`category.${listing.category}`) },
    { name: "storage", icon: "fridge-outline", value: storage && translate(`storage.${storage}`) },
    {
      name: "distance",
      icon: "map-marker-outline",
      value: distanceKm !== null && formatDistance(distanceKm),
    },
  ].filter((fact) => fact.value);

  return (
    <Card style={styles.facts}>
      {facts.map(({ name, icon, value }, index) => (
        <View key={name}>
          {index > 0 && <Divider inset={46} />}
          <FactRow icon={icon} label={translate(`sharing.fields.${name}`)} value={value} />
        </View>
      ))}
      <AreaPreview areaCell={listing.areaCell} />
    </Card>
  );
}

function SharerRow({ listing }) {
  const navigation = useNavigation();
  const { sharer } = listing;
  return (
    <View style={styles.sharer}>
      <InitialAvatar name={sharer.displayName} />
      <View style={styles.sharerTexts}>
        <Text variant="titleMedium">{sharer.displayName}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {translate("sharing.detail.posted", { timeAgo: formatTimeAgo(listing.postedAt) })}
        </Text>
      </View>
      <SafetyActions
        neighbour={sharer}
        reportTarget={{ targetType: "listing", targetId: listing.id }}
        onBlocked={() => navigation.popTo("Tabs", { screen: "Share" })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { padding: 0 },
  sharer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 4,
  },
  sharerTexts: { flexGrow: 1, flexBasis: 120 },
});
