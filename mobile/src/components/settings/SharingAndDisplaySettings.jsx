import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { RadiusKmEnum } from "@/api/enums";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { RowCard } from "@/components/themed/Card";
import { Icon } from "@/components/themed/Icon";
import { ListRow } from "@/components/themed/ListRow";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { useAppearanceStore } from "@/hooks/store/useAppearanceStore";
import { useFontScale } from "@/hooks/useFontScale";
import { useProfileSetting } from "@/hooks/useProfileSetting";

const RADIUS_OPTIONS = RadiusKmEnum.map((radiusKm) => ({
  value: radiusKm,
  label: translate("settings.radiusValue", { radiusKm }),
}));

const APPEARANCE_ICONS = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
};
const APPEARANCE_OPTIONS = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
  value,
  label: translate(`settings.appearances.${value}`),
  leading: <Icon name={icon} size={24} />,
}));

export function SharingAndDisplaySettings() {
  const navigation = useNavigation();
  const radiusWidth = `${Math.min(100, 55 * useFontScale())}%`;
  const [radiusKm, setRadiusKm] = useProfileSetting("radiusKm");
  const { appearance, setAppearance } = useAppearanceStore();
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);

  return (
    <>
      <RowCard>
        <ListRow
          icon="map-marker-radius-outline"
          title={translate("settings.radius")}
          trailing={
            <Segments
              label={translate("settings.radius")}
              options={RADIUS_OPTIONS}
              value={radiusKm}
              onChange={setRadiusKm}
              style={{ width: radiusWidth }}
            />
          }
        />
        <ListRow
          icon="home-map-marker"
          title={translate("sharing.area.yours")}
          onPress={() => navigation.navigate("SetArea")}
        />
        <ListRow
          icon="account-cancel-outline"
          title={translate("settings.blockedUsers")}
          onPress={() => navigation.navigate("BlockedUsers")}
        />
        <ListRow
          icon="theme-light-dark"
          title={translate("settings.appearance")}
          value={translate(`settings.appearances.${appearance}`)}
          onPress={() => setIsChoosingAppearance(true)}
        />
      </RowCard>
      {isChoosingAppearance && (
        <OptionSheet
          title={translate("settings.appearance")}
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </>
  );
}
