import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { RadiusKmEnum } from "@/api/enums";
import { Button } from "@/components/themed/Button";
import { Chip } from "@/components/themed/Chip";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";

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

const styles = StyleSheet.create({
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
