import { StyleSheet, View } from "react-native";

import { RowCard } from "@/components/themed/Card";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { describeLineAmounts, joinNames } from "@/domain/recipeText";

import { IngredientGrid } from "./IngredientGrid";
import { MissingIngredients } from "./MissingIngredients";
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
      {missingLines.length > 0 && <MissingIngredients recipe={recipe} lines={missingLines} />}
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

const styles = StyleSheet.create({
  remarks: { gap: 4, paddingHorizontal: 14, paddingVertical: 10 },
});
