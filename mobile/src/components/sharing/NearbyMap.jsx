import { useNavigation } from "@react-navigation/native";
import groupBy from "lodash/groupBy";
import { useEffect, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { ErrorNotice } from "@/components/states/ErrorNotice";
import { IconButton } from "@/components/themed/IconButton";
import { Notice } from "@/components/themed/Notice";
import { MaxFontScaleContext } from "@/components/themed/Text";
import { FLOATING_SHADOW } from "@/constants/colors";
import { translate } from "@/constants/i18n";
import { LARGE_FONT_SCALE } from "@/constants/typography";
import { useProfile } from "@/contexts/ProfileContext";
import { useServices } from "@/contexts/ServicesContext";
import { getCellCenter, KM_PER_LATITUDE_DEGREE } from "@/domain/areaCell";
import { buildNearbyEntry } from "@/domain/listingEntries";
import { useColors } from "@/hooks/useColors";

import { ListingCard } from "./ListingCard";
import { FoodPin, HomePin } from "./MapPins";

const MAX_MAPPED_LISTINGS = 300;
const SPAN_PER_RADIUS = 2.2;
// In a shorter window a card covers half of the map, so none shows until a marker is pressed.
const MIN_PRESELECTION_HEIGHT = 700;

export function NearbyMap({ query, radiusKm }) {
  const navigation = useNavigation();
  const { MapCanvas, MapCircle, MapMarker } = useServices().maps;
  const { brand } = useColors();
  const center = getCellCenter(useProfile().homeCell);
  const isTallWindow = useWindowDimensions().height >= MIN_PRESELECTION_HEIGHT;
  // South of the user's area, which lifts the circle clear of the cards.
  const offsetCenter = {
    ...center,
    latitude: center.latitude - radiusKm / 3 / KM_PER_LATITUDE_DEGREE,
  };
  const listingsByCell = groupBy(query.data, "areaCell");
  const [pressedCell, setPressedCell] = useState(null);
  const defaultCell = isTallWindow ? query.data?.[0]?.areaCell : null;
  const selectedCell = pressedCell in listingsByCell ? pressedCell : defaultCell;
  useRemainingPages(query);

  return (
    <View style={styles.map}>
      <MapCanvas center={isTallWindow ? offsetCenter : center} spanKm={radiusKm * SPAN_PER_RADIUS}>
        <MapCircle
          center={center}
          radiusKm={radiusKm}
          strokeColor={brand}
          fillColor={`${brand}14`}
        />
        <MapMarker coordinate={center} label={translate("sharing.area.yours")} zIndex={0}>
          <HomePin />
        </MapMarker>
        {Object.entries(listingsByCell).map(([cell, listings]) => (
          <MapMarker
            key={cell}
            coordinate={getCellCenter(cell)}
            label={describeGroup(listings)}
            zIndex={cell === selectedCell ? 2 : 1}
            onPress={() => setPressedCell(cell)}
          >
            <FoodPin listings={listings} isSelected={cell === selectedCell} />
          </MapMarker>
        ))}
      </MapCanvas>
      <IconButton
        label={translate("sharing.area.change")}
        icon="map-marker-radius-outline"
        color="primary"
        isOutlined
        onPress={() => navigation.navigate("SetArea")}
        style={styles.areaButton}
      />
      <View style={styles.overlay}>
        {selectedCell && (
          <CellCarousel key={selectedCell} listings={listingsByCell[selectedCell]} />
        )}
        {query.data?.length === 0 && (
          <Notice
            message={translate("sharing.nearby.emptyTitle", { radiusKm })}
            tone="inverse"
            style={styles.notice}
          />
        )}
        <ErrorNotice error={query.error} style={styles.notice} />
      </View>
    </View>
  );
}

/** A map has no end to scroll to, so it loads the further pages by itself. */
function useRemainingPages({ data, hasNextPage, isFetching, isError, fetchNextPage }) {
  const rowCount = data?.length;
  const isIdle = !isFetching && !isError;
  useEffect(() => {
    if (hasNextPage && isIdle && rowCount < MAX_MAPPED_LISTINGS) {
      fetchNextPage();
    }
  }, [hasNextPage, isIdle, rowCount, fetchNextPage]);
}

function describeGroup([{ title }, ...otherListings]) {
  return translate("sharing.nearby.marker", { title, count: otherListings.length });
}

function CellCarousel({ listings }) {
  // With several cards, the edge of the next one shows that the row scrolls.
  const cardWidth = useWindowDimensions().width - (listings.length > 1 ? 56 : 32);
  return (
    <MaxFontScaleContext value={LARGE_FONT_SCALE}>
      <FlatList
        horizontal
        data={listings}
        renderItem={({ item }) => (
          <ListingCard entry={buildNearbyEntry(item)} style={[styles.card, { width: cardWidth }]} />
        )}
        snapToInterval={cardWidth + styles.carousel.gap}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.carousel}
      />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  areaButton: { position: "absolute", top: 12, right: 16, boxShadow: FLOATING_SHADOW },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0 },
  carousel: { gap: 10, paddingHorizontal: 16, paddingTop: 10 },
  // These bottom margins leave the map provider's logo and legal link visible.
  notice: { marginHorizontal: 16, marginBottom: 28 },
  card: { marginBottom: 28, boxShadow: FLOATING_SHADOW },
});
