import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { Text } from "@/components/themed/Text";
import { useToday } from "@/contexts/TodayContext";
import { describeEntryAmount } from "@/domain/entryText";
import { describeFoodDate } from "@/domain/ingredientText";

/** Every field of an ingredient that is not saved yet. `mark` and `trailing` end its lines. */
export function IngredientSummary({ ingredient, mark, trailing }) {
  const today = useToday();
  return (
    <View style={styles.summary}>
      <FoodTile food={ingredient} photoKey={ingredient.cropKey} size={44} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="titleMedium" numberOfLines={2} style={styles.fill}>
            {ingredient.name}
          </Text>
          {mark}
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {describeEntryAmount(ingredient)}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {describeFoodDate(ingredient, today)}
            </Text>
          </View>
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 10 },
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  fill: { flex: 1 },
});
