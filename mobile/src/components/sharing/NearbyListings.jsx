import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { RadiusKmEnum } from "@/api/enums";
import { FLOATING_BUTTON_CLEARANCE } from "@/components/layout/FloatingButton";
import { PagedList } from "@/components/lists/PagedList";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { Chip } from "@/components/themed/Chip";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { buildNearbyEntry } from "@/domain/listingEntries";
import { useButlerLine } from "@/hooks/useButler";

import { ListingCard } from "./ListingCard";
import { ListingsFallback } from "./ListingsFallback";

export function NearbyToolbar({ radiusKm, isMapShown, onRadiusChange, onToggleMap }) {
  const navigation = useNavigation();
  const { isMapAvailable } = useServices().maps;
  const toggleButton = isMapShown
    ? { label: translate("sharing.nearby.list"), icon: "format-list-bulleted" }
    : { label: translate("sharing.nearby.map"), icon: "map-outline" };

  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={translate("sharing.nearby.radius")} style={styles.chips}>
        {RadiusKmEnum.map((option) => (
          <Chip
            key={option}
            label={translate("sharing.nearby.radiusOption", { radiusKm: option })}
            isSelected={option === radiusKm}
            onPress={() => onRadiusChange(option)}
          />
        ))}
      </View>
      {isMapAvailable ? (
        <Button {...toggleButton} variant="tonal" isSmall onPress={onToggleMap} />
      ) : (
        <Button
          label={translate("sharing.area.short")}
          icon="map-marker-radius-outline"
          variant="tonal"
          isSmall
          onPress={() => navigation.navigate("SetArea")}
        />
      )}
    </View>
  );
}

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
    </StateView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: 8,
    paddingHorizontal: 16,
    paddingBottom: 10,
  },
  chips: { flexDirection: "row", gap: 8 },
});
