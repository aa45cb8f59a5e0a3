import { StyleSheet, View } from "react-native";

import { Text } from "@/components/themed/Text";
import { useFontScale } from "@/hooks/useFontScale";

// What fits in two lines beside a badge.
const MAX_SHORT_NAME_LENGTH = 32;

/** The name and `details` of a row, with `badge` at the right. A long name takes the full width. */
export function FoodSummary({ name, details, badge, isCompact, style }) {
  const minTextWidth = (isCompact ? 84 : 104) * useFontScale();
  const isNameAbove = !isCompact && name.length > MAX_SHORT_NAME_LENGTH;
  const nameText = (
    <Text variant={isCompact ? "labelLarge" : "titleMedium"} numberOfLines={2}>
      {name}
    </Text>
  );

  return (
    <View style={[styles.summary, style]}>
      {isNameAbove && nameText}
      <View style={styles.row}>
        <View style={[styles.texts, { flexBasis: minTextWidth }]}>
          {!isNameAbove && nameText}
          {details}
        </View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  // The badge wraps below the texts when it would leave them less than `minTextWidth`.
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
