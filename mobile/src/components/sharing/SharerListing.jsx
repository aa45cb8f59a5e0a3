import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
import { IconButton } from "@/components/themed/IconButton";
import { IconText } from "@/components/themed/IconText";
import { Notice } from "@/components/themed/Notice";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { findAcceptedRequest, listPendingRequests, sortRequests } from "@/domain/listings";
import { describeFoodDate, formatDistance, formatPickupWindow } from "@/domain/listingText";
import { useButlerLine } from "@/hooks/useButler";

import { ActionButton } from "./ActionButton";
import { ButlerNote } from "./ButlerNote";
import { ButtonRow } from "./ButtonRow";
import { STATUS_APPEARANCES } from "./ListingBadge";
import { ListingLayout } from "./ListingLayout";
import { RequestCard } from "./RequestCard";

const STATES_WITH_NOTICE = ["given", "cancelled", "expired", "hidden"];

export function SharerListing({ query }) {
  const navigation = useNavigation();
  const listing = query.data;
  const { state } = listing;
  const openForm = () => navigation.navigate("ListingForm", { listingId: listing.id });

  const editButton = state === "open" && (
    <IconButton
      label={translate("sharing.form.title.edit")}
      icon="pencil-outline"
      isOutlined
      onPress={openForm}
    />
  );
  const relistButton = state === "expired" && (
    <Button label={translate("sharing.detail.relist")} icon="refresh" onPress={openForm} />
  );

  return (
    <ListingLayout
      query={query}
      summary={<Summary listing={listing} />}
      actions={editButton}
      footer={listing.isLive ? <LiveActions listing={listing} /> : relistButton}
    >
      {STATES_WITH_NOTICE.includes(state) && (
        <Notice
          {...STATUS_APPEARANCES[state]}
          message={translate(`sharing.sharerNotices.${state}`)}
        />
      )}
      <Requests listing={listing} />
    </ListingLayout>
  );
}

function Summary({ listing }) {
  const today = useToday();
  return (
    <View style={styles.summary}>
      <IconText icon="package-variant-closed" text={listing.quantityText} />
      <IconText icon="clock-outline" text={formatPickupWindow(listing, today)} />
      <IconText icon="map-marker-outline" text={formatDistance(listing.distanceKm ?? 0)} />
      <IconText icon="calendar-blank-outline" text={describeFoodDate(listing, today)} />
    </View>
  );
}

function Requests({ listing }) {
  const waitingMessage = useButlerLine("sharing.detail.noRequests");
  const isOpen = listing.state === "open";
  if (listing.requests.length === 0) {
    return isOpen && <ButlerNote pose="searching" message={waitingMessage} />;
  }
  const hint = isOpen && listPendingRequests(listing).length > 0 && (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {translate("sharing.detail.acceptHint")}
    </Text>
  );
  return (
    <>
      <SectionTitle
        title={translate("sharing.requestCount", { count: listing.requests.length })}
        trailing={hint}
      />
      {sortRequests(listing.requests).map((request) => (
        <RequestCard key={request.id} request={request} listing={listing} />
      ))}
    </>
  );
}

function LiveActions({ listing }) {
  const reservation = listing.state === "reserved" ? findAcceptedRequest(listing) : undefined;
  const name = reservation?.receiver.displayName;
  const cancelProps = reservation
    ? { action: "cancelReservation", targetId: reservation.id }
    : { action: "cancelListing", targetId: listing.id };
  return (
    // The key closes an open dialog if the reservation that it asks about ends meanwhile.
    <ButtonRow key={cancelProps.targetId}>
      <ActionButton {...cancelProps} name={name} variant="dangerText" />
      <ActionButton
        action="markListingGiven"
        targetId={listing.id}
        name={name}
        icon="gift-outline"
        disabled={!reservation}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
});
