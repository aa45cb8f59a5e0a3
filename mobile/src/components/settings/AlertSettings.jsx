import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Sheet } from "@/components/overlays/Sheet";
import { RowCard } from "@/components/themed/Card";
import { Chip } from "@/components/themed/Chip";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { formatHour } from "@/domain/dateText";
import { useFontScale } from "@/hooks/useFontScale";
import { useProfileSetting } from "@/hooks/useProfileSetting";

import { LeadTimeStepper } from "./LeadTimeStepper";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MIN_HOUR_WIDTH = 60;

export function AlertSettings() {
  const [leadDays, setLeadDays] = useProfileSetting("leadDays");
  const [alertHour, setAlertHour] = useProfileSetting("alertHour");
  const [isChoosingHour, setIsChoosingHour] = useState(false);
  const hourWidth = MIN_HOUR_WIDTH * useFontScale();

  function selectHour(hour) {
    setIsChoosingHour(false);
    setAlertHour(hour);
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon="bell-ring-outline"
          title={translate("leadTime.label")}
          trailing={<LeadTimeStepper leadDays={leadDays} onChange={setLeadDays} />}
        />
        <ListRow
          icon="clock-outline"
          title={translate("settings.dailyAlert")}
          value={formatHour(alertHour)}
          onPress={() => setIsChoosingHour(true)}
        />
      </RowCard>
      {isChoosingHour && (
        <Sheet title={translate("settings.dailyAlert")} onClose={() => setIsChoosingHour(false)}>
          <View
            role="radiogroup"
            aria-label={translate("settings.dailyAlert")}
            style={styles.hours}
          >
            {HOURS.map((hour) => (
              <Chip
                key={hour}
                label={formatHour(hour)}
                isSelected={hour === alertHour}
                onPress={() => selectHour(hour)}
                style={[styles.hour, { flexBasis: hourWidth }]}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  hour: {
    flexGrow: 1,
    minWidth: "21%",
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: 4,
  },
});
