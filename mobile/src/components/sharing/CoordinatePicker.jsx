import { useState } from "react";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/inputs/TextField";
import { ScreenScrollView } from "@/components/layout/Screen";
import { Button } from "@/components/themed/Button";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { getAreaCell, getCellCenter } from "@/domain/areaCell";
import { parseCoordinate } from "@/domain/coordinates";

/** Replaces PinPicker on a phone without maps, and takes the same props. */
export function CoordinatePicker({ areaCell, locateArea, onChange }) {
  const [text, setText] = useState(areaCell ? formatCellCenter(areaCell) : "");
  const [isChecked, setIsChecked] = useState(false);
  const isInvalid = isChecked && !parseCoordinate(text);

  function handleChangeText(newText) {
    const coordinate = parseCoordinate(newText);
    setText(newText);
    onChange(coordinate && getAreaCell(coordinate));
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.form}>
      <Button
        label={translate("sharing.area.useLocation")}
        icon="crosshairs-gps"
        variant="tonal"
        isLoading={locateArea.isPending}
        onPress={() => locateArea.mutate()}
      />
      <Text variant="bodyLarge" color="onSurfaceVariant">
        {translate("sharing.area.coordinatesHint")}
      </Text>
      <TextField
        label={translate("sharing.area.coordinates")}
        icon="map-marker-outline"
        value={text}
        error={isInvalid ? translate("sharing.area.coordinatesInvalid") : undefined}
        autoCorrect={false}
        onChangeText={handleChangeText}
        onBlur={() => setIsChecked(true)}
      />
    </ScreenScrollView>
  );
}

function formatCellCenter(areaCell) {
  const { latitude, longitude } = getCellCenter(areaCell);
  return `${latitude.toFixed(3)}, ${longitude.toFixed(3)}`;
}

const styles = StyleSheet.create({
  form: { gap: 16 },
});
