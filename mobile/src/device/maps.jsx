import Constants from "expo-constants";
import { useEffect, useMemo, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";
import { useTheme } from "react-native-paper";

import { getLongitudeScale, KM_PER_LATITUDE_DEGREE } from "@/domain/areaCell";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps crashes on Android without an API key. Apple Maps needs none. */
export const isMapAvailable =
  Platform.OS === "ios" || Constants.expoConfig.extra.hasAndroidMapsKey === true;

/**
 * Fills its parent, shows at least `spanKm` around `center`, and moves when either changes.
 * `onViewChange({ center, spanKm })` reports where the user has moved it.
 */
export function MapCanvas({ center, spanKm, isStatic = false, onViewChange, children }) {
  const mapRef = useRef(null);
  const colorScheme = useTheme().dark ? "dark" : "light";
  const { latitude, longitude } = center;
  const region = useMemo(() => {
    const latitudeDelta = spanKm / KM_PER_LATITUDE_DEGREE;
    const longitudeDelta = Math.min(180, latitudeDelta / getLongitudeScale(latitude));
    return { latitude, longitude, latitudeDelta, longitudeDelta };
  }, [latitude, longitude, spanKm]);

  useEffect(() => {
    mapRef.current.animateToRegion(region);
  }, [region]);

  function handleRegionChange(visibleRegion) {
    onViewChange?.({
      center: { latitude: visibleRegion.latitude, longitude: visibleRegion.longitude },
      spanKm: visibleRegion.latitudeDelta * KM_PER_LATITUDE_DEGREE,
    });
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegionChange}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </MapView>
  );
}

/** Draws `children` centred on `coordinate`. */
export function MapMarker({ coordinate, label, zIndex, onPress, children }) {
  return (
    <Marker
      accessibilityRole={onPress && "button"}
      accessibilityLabel={label}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={onPress}
    >
      {/* Android crops a marker to its first native child, so that view must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export function MapCircle({ center, radiusKm, strokeColor, fillColor }) {
  return (
    <Circle
      center={center}
      radius={radiusKm * 1000}
      strokeWidth={1.5}
      strokeColor={strokeColor}
      fillColor={fillColor}
    />
  );
}
