import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/themed/Badge";
import { Icon } from "@/components/themed/Icon";
import { IconButton } from "@/components/themed/IconButton";
import { FLOATING_SHADOW } from "@/constants/colors";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { getAreaCell, getCellCenter } from "@/domain/areaCell";

import { AreaDisc } from "./MapPins";

const UNKNOWN_AREA_VIEW = { center: { latitude: 51.51, longitude: -0.12 }, spanKm: 3000 };
const AREA_SPAN_KM = 1.5;
const MAX_USABLE_SPAN_KM = 40;

/** Starts at `areaCell`, which may be null. `onChange` gets the chosen cell, or null if none. */
export function PinPicker({ areaCell, locateArea, onChange }) {
  const { MapCanvas } = useServices().maps;
  const [isZoomedIn, setIsZoomedIn] = useState(areaCell !== null);
  const view = areaCell
    ? { center: getCellCenter(areaCell), spanKm: AREA_SPAN_KM }
    : UNKNOWN_AREA_VIEW;

  function handleViewChange({ center, spanKm }) {
    const isUsable = spanKm <= MAX_USABLE_SPAN_KM;
    setIsZoomedIn(isUsable);
    onChange(isUsable ? getAreaCell(center) : null);
  }

  return (
    <View style={styles.map}>
      <MapCanvas {...view} onViewChange={handleViewChange} />
      <View style={styles.pinLayer}>
        <AreaDisc size={150}>
          <View style={styles.pin}>
            <Icon name="map-marker" size={52} color="primary" />
          </View>
        </AreaDisc>
        <Badge
          label={translate(isZoomedIn ? "sharing.area.moveHint" : "sharing.area.zoomHint")}
          icon={isZoomedIn ? "gesture-swipe" : "gesture-spread"}
          tone="inverse"
          style={styles.hint}
        />
      </View>
      <IconButton
        label={translate("sharing.area.useLocation")}
        icon={locateArea.isPending ? "crosshairs" : "crosshairs-gps"}
        color="primary"
        isOutlined
        disabled={locateArea.isPending}
        onPress={() => locateArea.mutate()}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pinLayer: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  // Puts the tip of the icon at the centre of the map.
  pin: { marginBottom: 44 },
  hint: { position: "absolute", top: 14, paddingHorizontal: 14, paddingVertical: 9 },
  locateButton: { position: "absolute", right: 16, bottom: 28, boxShadow: FLOATING_SHADOW },
});
