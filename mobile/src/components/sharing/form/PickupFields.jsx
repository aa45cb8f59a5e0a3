import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { DateTimeField } from "@/components/inputs/DateField";
import { Card } from "@/components/themed/Card";
import { Icon } from "@/components/themed/Icon";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";

import { AreaPreview } from "../AreaPreview";
import { FormField } from "./FormField";

export function PickupWindowFields() {
  const hint = (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {translate("sharing.form.windowHint")}
    </Text>
  );
  return (
    <>
      <SectionTitle title={translate("sharing.form.window")} trailing={hint} />
      <View style={styles.window}>
        {["pickupFrom", "pickupTo"].map((name) => (
          <FormField
            key={name}
            name={name}
            component={TimestampField}
            label={translate(`sharing.form.${name}`)}
            style={styles.time}
          />
        ))}
      </View>
    </>
  );
}

function TimestampField({ value, onChange, ...props }) {
  return (
    <DateTimeField
      value={new Date(value)}
      onChange={(date) => onChange(date.toISOString())}
      {...props}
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
      <Card style={styles.areaCard}>
        <AreaPreview areaCell={areaCell} />
        <View style={styles.privacyNote}>
          <Icon name="shield-check-outline" color="success" />
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.privacyText}>
            {translate("sharing.form.areaPrivacy")}
          </Text>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  window: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  time: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
  areaCard: { padding: 0 },
  privacyNote: { flexDirection: "row", alignItems: "center", gap: 10, padding: 12 },
  privacyText: { flex: 1 },
});
