import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { RadiusKmEnum } from "@/api/enums";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/layout/FloatingButton";
import { PagedList } from "@/components/lists/PagedList";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { buildNearbyEntry } from "@/domain/listingEntries";
import { useButlerLine } from "@/hooks/useButler";

import { ListingCard } from "./ListingCard";
import { ListingsFallback } from "./ListingsFallback";

export function NearbyListings({ query, radiusKm, onRadiusChange, onOffer }) {
  if (!query.data) {
    return <ListingsFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <NearbyEmptyState radiusKm={radiusKm} onRadiusChange={onRadiusChange} onOffer={onOffer} />
    );
  }
  return (
    <PagedList
      query={query}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <ListingCard entry={buildNearbyEntry(item)} />}
    />
  );
}

function NearbyEmptyState({ radiusKm, onRadiusChange, onOffer }) {
  const navigation = useNavigation();
  const widerRadiusKm = RadiusKmEnum.find((option) => option > radiusKm);
  const message = useButlerLine(
    widerRadiusKm ? "sharing.nearby.widenMessage" : "sharing.nearby.emptyMessage",
  );
  return (
    <StateView
      pose="searching"
      icon="map-marker-radius-outline"
      title={translate("sharing.nearby.emptyTitle", { radiusKm })}
      message={message}
    >
      {widerRadiusKm && (
        <Button
          label={translate("sharing.nearby.widen", { radiusKm: widerRadiusKm })}
          icon="magnify"
          onPress={() => onRadiusChange(widerRadiusKm)}
        />
      )}
      <Button
        label={translate("sharing.offerFood")}
        icon="plus"
        variant={widerRadiusKm ? "text" : "filled"}
        onPress={onOffer}
      />
      <Button
        label={translate("sharing.area.change")}
        icon="map-marker-radius-outline"
        variant="text"
        isSmall
        onPress={() => navigation.navigate("SetArea")}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
