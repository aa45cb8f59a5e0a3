import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { Text } from "@/components/themed/Text";

export function DigestHeader({ butlerId, pose, headline, body, trailing }) {
  // The later lines of `body` only list foods, which the rows below the header already show.
  const [butlerLine] = body.split("\n");
  return (
    <View accessible style={styles.header}>
      <ButlerAvatar butlerId={butlerId} pose={pose} size={44} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="titleMedium" weight="bold" style={styles.headline}>
            {headline}
          </Text>
          {trailing}
        </View>
        <Text color="onSurfaceVariant">{butlerLine}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: 12, padding: 14 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4 },
  headline: { flexGrow: 1, flexShrink: 1 },
});
