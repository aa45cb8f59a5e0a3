import { StyleSheet } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { FoodSummary } from "@/components/lists/FoodSummary";
import { RowDetails } from "@/components/lists/RowDetails";
import { Icon } from "@/components/themed/Icon";
import { Touchable } from "@/components/themed/Touchable";

/** A food with a `badge`, whose `statusText` is part of the row's accessible name. */
export function FoodRow({ food, details, badge, statusText, isCompact, onPress }) {
  return (
    <Touchable
      label={[food.name, details, statusText].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <FoodTile food={food} size={isCompact ? 32 : 40} />
      <FoodSummary
        name={food.name}
        details={<RowDetails text={details} />}
        badge={badge}
        isCompact={isCompact}
        style={isCompact ? styles.compactSummary : styles.summary}
      />
      {isCompact && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 14, paddingVertical: 8 },
  compactRow: { paddingLeft: 20, paddingRight: 10 },
  summary: { marginLeft: 12 },
  compactSummary: { marginLeft: 18, marginRight: 8 },
});
