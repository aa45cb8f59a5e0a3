import { useNavigation } from "@react-navigation/native";
import { min } from "date-fns/min";
import { startOfDay } from "date-fns/startOfDay";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateTimeField } from "@/components/inputs/DateField";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { adjustPickupEnd, getAdvanceLimit } from "@/domain/pickupWindow";

import { PickupAreaCard } from "../PickupAreaCard";

export function PickupWindowFields({ food }) {
  const { getValues, setValue } = useFormContext();

  function adjustEnd() {
    setValue("pickupTo", adjustPickupEnd(getValues(), food, new Date()), { shouldDirty: true });
  }

  const hint = (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {translate("sharing.form.windowHint")}
    </Text>
  );
  return (
    <>
      <SectionTitle title={translate("sharing.form.window")} trailing={hint} />
      <View style={styles.window}>
        <TimestampField name="pickupFrom" onChanged={adjustEnd} />
        <TimestampField name="pickupTo" />
      </View>
    </>
  );
}

function TimestampField({ name, onChanged }) {
  const { field, fieldState } = useController({ name });
  const now = new Date();

  function handleChange(date) {
    field.onChange(date.toISOString());
    onChanged?.();
  }

  return (
    <DateTimeField
      label={translate(`sharing.form.${name}`)}
      value={new Date(field.value)}
      minimumDate={min([startOfDay(now), field.value])}
      maximumDate={getAdvanceLimit(now)}
      error={fieldState.error?.message}
      onChange={handleChange}
      style={styles.time}
    />
  );
}

export function PickupAreaField({ areaCell }) {
  const navigation = useNavigation();
  const changeButton = (
    <TextButton
      label={translate("sharing.form.changeArea")}
      onPress={() => navigation.navigate("SetArea", { pickupCell: areaCell })}
    />
  );
  return (
    <>
      <SectionTitle title={translate("sharing.form.area")} trailing={changeButton} />
      <PickupAreaCard areaCell={areaCell} />
    </>
  );
}

const styles = StyleSheet.create({
  window: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  time: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
