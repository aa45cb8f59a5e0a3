import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { useServices } from "@/contexts/ServicesContext";
import { getCellCenter } from "@/domain/areaCell";

import { AreaDisc } from "./MapPins";

const SPAN_KM = 0.9;

/** A small, fixed map of an area cell. Renders nothing on a phone without maps. */
export function AreaPreview({ areaCell }) {
  const { isMapAvailable, MapCanvas } = useServices().maps;
  if (!isMapAvailable) {
    return null;
  }
  return (
    <View aria-hidden style={styles.preview}>
      <MapCanvas center={getCellCenter(areaCell)} spanKm={SPAN_KM} isStatic />
      <AreaDisc size={76}>
        <Icon name="home-group" size={28} color="primary" />
      </AreaDisc>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 106, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
