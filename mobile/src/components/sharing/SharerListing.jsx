import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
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
import { PickupAreaCard } from "./PickupAreaCard";
import { RequestCard } from "./RequestCard";

const STATES_WITH_NOTICE = ["given", "cancelled", "expired", "hidden"];

export function SharerListing({ query }) {
  const listing = query.data;
  const { state, isLive } = listing;

  return (
    <ListingLayout
      query={query}
      summary={<Summary listing={listing} />}
      footer={(isLive || state === "expired") && <Actions listing={listing} />}
    >
      {STATES_WITH_NOTICE.includes(state) && (
        <Notice
          {...STATUS_APPEARANCES[state]}
          message={translate(`sharing.sharerNotices.${state}`)}
        />
      )}
      <Requests listing={listing} />
      <SectionTitle title={translate("sharing.form.area")} />
      <PickupAreaCard areaCell={listing.areaCell} />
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
      {listing.dateValue && (
        <IconText icon="calendar-blank-outline" text={describeFoodDate(listing, today)} />
      )}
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

function Actions({ listing }) {
  const navigation = useNavigation();
  const reservation = listing.state === "reserved" && findAcceptedRequest(listing);
  const openForm = () => navigation.navigate("ListingForm", { listingId: listing.id });

  if (reservation) {
    return <ReservationActions key={reservation.id} request={reservation} />;
  }
  if (listing.state === "expired") {
    return <Button label={translate("sharing.detail.relist")} icon="refresh" onPress={openForm} />;
  }
  return (
    <ButtonRow>
      <ActionButton action="cancelListing" targetId={listing.id} variant="dangerText" />
      {listing.state === "open" && (
        <Button
          label={translate("sharing.form.title.edit")}
          icon="pencil-outline"
          variant="tonal"
          onPress={openForm}
        />
      )}
    </ButtonRow>
  );
}

function ReservationActions({ request }) {
  const name = request.receiver.displayName;
  return (
    <ButtonRow>
      <ActionButton
        action="cancelReservation"
        targetId={request.id}
        name={name}
        variant="dangerText"
      />
      <ActionButton
        action="markListingGiven"
        targetId={request.listingId}
        name={name}
        icon="gift-outline"
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
});
