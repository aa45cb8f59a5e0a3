import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { formatLineAmount, hasEnoughStock } from "@/domain/recipeAmounts";
import { capitalizeText } from "@/domain/text";
import { useFontScale } from "@/hooks/useFontScale";

// The screen width that one column needs for a word such as "Mushrooms".
const MIN_COLUMN_WIDTH = 96;

/** The ingredients that the user has, with the amount that the recipe needs. */
export function IngredientGrid({ ownedLines }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const columnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));

  return (
    <View style={styles.grid}>
      {ownedLines.map((line, index) => (
        <View key={index} accessible style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <FoodTile food={line.packs[0]} size={52} />
          <Text
            variant="bodySmall"
            weight="semiBold"
            align="center"
            numberOfLines={3}
            style={styles.name}
          >
            {capitalizeText(line.name)}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {formatLineAmount(line)}
          </Text>
          {!hasEnoughStock(line) && (
            <Text variant="labelMedium" color="warning" align="center">
              {translate("recipes.detail.notEnough")}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 12,
    paddingHorizontal: 6,
    paddingVertical: 14,
  },
  cell: { alignItems: "center", paddingHorizontal: 2 },
  name: { marginTop: 4 },
});
