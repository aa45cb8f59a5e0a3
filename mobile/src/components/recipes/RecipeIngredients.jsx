import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/themed/Badge";
import { RowCard } from "@/components/themed/Card";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { buildShoppingEntry } from "@/domain/recipeChanges";
import { describeLineAmounts, joinNames } from "@/domain/recipeText";
import { isListed } from "@/domain/shoppingList";
import { useAddToShoppingList } from "@/hooks/shopping/useAddToShoppingList";
import { useShoppingItems } from "@/hooks/sync/rows";

import { IngredientGrid } from "./IngredientGrid";
import { PortionStepper } from "./PortionStepper";

/** `match` is a result of `matchRecipe`. */
export function RecipeIngredients({ recipe, match, onChangeServings }) {
  const { ownedLines, missingLines, absentOptionalLines, stapleLines } = match;
  const remarks = Object.entries({
    staples: describeLineAmounts(stapleLines),
    optional: describeLineAmounts(absentOptionalLines),
    extras: joinNames(recipe.extras),
  }).filter(([, text]) => text);

  return (
    <RowCard dividerInset={0}>
      <PortionStepper
        label={translate("recipes.detail.servings")}
        icon="silverware-fork-knife"
        count={recipe.servings}
        minCount={1}
        onChange={onChangeServings}
      />
      {ownedLines.length > 0 && <IngredientGrid ownedLines={ownedLines} />}
      {missingLines.length > 0 && <MissingRow recipe={recipe} lines={missingLines} />}
      {remarks.length > 0 && (
        <View style={styles.remarks}>
          {remarks.map(([kind, text]) => (
            <Text key={kind} variant="bodySmall" color="onSurfaceVariant">
              {translate(`recipes.detail.${kind}`, { text })}
            </Text>
          ))}
        </View>
      )}
    </RowCard>
  );
}

function MissingRow({ recipe, lines }) {
  const addToShoppingList = useAddToShoppingList();
  const shoppingItems = useShoppingItems();
  const entries = lines
    .map((line) => buildShoppingEntry(line, recipe))
    .filter((entry) => !isListed(entry, shoppingItems));
  return (
    <View style={styles.missingRow}>
      <Text color="onSurfaceVariant" style={styles.missingText}>
        {translate("recipes.detail.missing")}
        <Text weight="bold">{describeLineAmounts(lines)}</Text>
      </Text>
      {entries.length > 0 ? (
        <TextButton
          label={translate("recipes.detail.addToList")}
          icon="basket-plus-outline"
          onPress={() => addToShoppingList(entries)}
        />
      ) : (
        <Badge label={translate("recipes.detail.listed")} icon="basket-check" tone="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  missingRow: {
    minHeight: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  missingText: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  remarks: { gap: 4, paddingHorizontal: 14, paddingVertical: 10 },
});
