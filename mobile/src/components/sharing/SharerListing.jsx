import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/themed/IconButton";
import { IconText } from "@/components/themed/IconText";
import { Notice } from "@/components/themed/Notice";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { describeFoodDate } from "@/domain/ingredientText";
import { isPickupOverdue, partitionRequests } from "@/domain/listings";
import { formatDistance, formatPickupWindow } from "@/domain/listingText";
import { useButlerLine } from "@/hooks/useButler";

import { ButlerNote } from "./ButlerNote";
import { STATUS_APPEARANCES } from "./ListingBadge";
import { ListingLayout } from "./ListingLayout";
import { PickupAreaCard } from "./PickupAreaCard";
import { RequestCard } from "./RequestCard";
import { SharerActions } from "./SharerActions";

const STATES_WITH_NOTICE = ["given", "cancelled", "expired", "hidden"];

export function SharerListing({ query }) {
  const navigation = useNavigation();
  const listing = query.data;
  const { state, isLive } = listing;
  const openForm = () => navigation.navigate("ListingForm", { listingId: listing.id });

  // An open listing has this action in its footer.
  const editButton = state === "reserved" && (
    <IconButton
      label={translate("sharing.form.title.edit")}
      icon="pencil-outline"
      isOutlined
      onPress={openForm}
    />
  );

  return (
    <ListingLayout
      query={query}
      summary={<Summary listing={listing} />}
      actions={editButton}
      footer={
        (isLive || state === "expired") && <SharerActions listing={listing} onEdit={openForm} />
      }
    >
      {STATES_WITH_NOTICE.includes(state) && (
        <Notice
          {...STATUS_APPEARANCES[state]}
          message={translate(`sharing.sharerNotices.${state}`)}
        />
      )}
      {isPickupOverdue(listing) && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={translate("sharing.sharerNotices.overdue")}
        >
          <TextButton
            label={translate("sharing.detail.changeWindow")}
            color="warning"
            icon="pencil-outline"
            onPress={openForm}
          />
        </Notice>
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
  const { currentRequests, endedRequests } = partitionRequests(listing.requests);
  const renderRequest = (request) => (
    <RequestCard key={request.id} request={request} listing={listing} />
  );
  const hint = isOpen && (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {translate("sharing.detail.acceptHint")}
    </Text>
  );
  return (
    <>
      {currentRequests.length > 0 ? (
        <SectionTitle
          title={translate("sharing.requestCount", { count: currentRequests.length })}
          trailing={hint}
        />
      ) : (
        isOpen && <ButlerNote pose="searching" message={waitingMessage} />
      )}
      {currentRequests.map(renderRequest)}
      {endedRequests.length > 0 && <SectionTitle title={translate("sharing.detail.earlier")} />}
      {endedRequests.map(renderRequest)}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
});
