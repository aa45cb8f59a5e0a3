import { StyleSheet, View } from "react-native";

import { Card } from "@/components/themed/Card";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

import { AreaPreview } from "./AreaPreview";

/** Shows the sharer what neighbours learn of the pickup location. */
export function PickupAreaCard({ areaCell }) {
  return (
    <Card style={styles.card}>
      <AreaPreview areaCell={areaCell} />
      <View style={styles.note}>
        <Icon name="shield-check-outline" color="success" />
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
          {translate("sharing.form.areaPrivacy")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  note: { flexDirection: "row", alignItems: "center", gap: 10, padding: 12 },
  text: { flex: 1 },
});
