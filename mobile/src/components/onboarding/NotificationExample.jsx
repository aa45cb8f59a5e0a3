import { StyleSheet, View } from "react-native";

import { Artwork } from "@/components/artwork/Artwork";
import { Card } from "@/components/themed/Card";
import { Text } from "@/components/themed/Text";
import { FLOATING_SHADOW } from "@/constants/colors";
import { translate } from "@/constants/i18n";

export function NotificationExample({ time }) {
  return (
    <Card aria-hidden style={styles.card}>
      <Artwork name="app-icon" width={40} height={40} style={styles.appIcon} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="labelLarge" weight="bold" style={styles.texts}>
            {translate("onboarding.exampleTitle")}
          </Text>
          <Text variant="labelMedium" weight="medium" color="onSurfaceVariant">
            {time}
          </Text>
        </View>
        <Text color="onSurfaceVariant" numberOfLines={1}>
          {translate("onboarding.exampleBody")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch", flexDirection: "row", gap: 8, boxShadow: FLOATING_SHADOW },
  appIcon: { alignSelf: "center", borderRadius: 10, overflow: "hidden" },
  texts: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: 8 },
});
