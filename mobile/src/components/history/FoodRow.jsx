import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { useFontScale } from "@/hooks/useFontScale";

/** A food with a `badge`, whose `statusText` is part of the row's accessible name. */
export function FoodRow({ food, details, badge, statusText, isCompact, onPress }) {
  const minTextWidth = (isCompact ? 84 : 104) * useFontScale();
  return (
    <Touchable
      label={[food.name, details, statusText].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <FoodTile food={food} size={isCompact ? 32 : 40} />
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={[styles.texts, { flexBasis: minTextWidth }]}>
          <Text variant={isCompact ? "labelLarge" : "titleMedium"} numberOfLines={2}>
            {food.name}
          </Text>
          {Boolean(details) && (
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
        {badge}
      </View>
      {isCompact && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 14, paddingVertical: 8 },
  compactRow: { paddingLeft: 20, paddingRight: 10 },
  // The badge wraps below the texts when it would leave them less than `minTextWidth`.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 4,
    marginLeft: 12,
  },
  compactContent: { marginLeft: 18, marginRight: 8 },
  texts: { flexGrow: 1 },
});
