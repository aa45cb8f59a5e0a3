import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useColors } from "@/hooks/useColors";

function IosPicker({ title, value, onConfirm, onCancel, ...pickerProps }) {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        {...pickerProps}
        display="inline"
        accentColor={colors.primary}
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button label={translate("common.done")} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

/** Android has no combined picker, so "datetime" opens the date dialog and then the time dialog. */
function AndroidPicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  function openDialog(options, onSelect) {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => onSelect(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    const openTimeDialog = (date) => openDialog({ mode: "time", value: date }, onConfirm);
    openDialog(
      { mode: "date", value, minimumDate, maximumDate },
      mode === "datetime" ? openTimeDialog : onConfirm,
    );
  });
  useEffect(() => openDateDialog(), []);

  return null;
}

/**
 * Open while mounted. Props: `title`, `mode` ("date" or "datetime"), `value`, `minimumDate`,
 * `maximumDate`, `onConfirm(date)` and `onCancel`.
 */
export const DateTimePicker = Platform.OS === "ios" ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
