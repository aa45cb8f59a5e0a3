import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/themed/Badge";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { getIngredientFacts, hasDietConflict } from "@/domain/dietFacts";
import { buildShoppingEntry } from "@/domain/recipeChanges";
import { describeLineAmounts } from "@/domain/recipeText";
import { isListed } from "@/domain/shoppingList";
import { useAddToShoppingList } from "@/hooks/shopping/useAddToShoppingList";
import { useShoppingItems } from "@/hooks/sync/rows";

/** Names `lines`, and offers to list those that suit the user's diet and allergens. */
export function MissingIngredients({ recipe, lines }) {
  const profile = useProfile();
  const entries = lines
    .map((line) => buildShoppingEntry(line, recipe))
    .filter((entry) => !hasDietConflict(getIngredientFacts(entry), profile));
  return (
    <View style={styles.row}>
      <Text color="onSurfaceVariant" style={styles.text}>
        {translate("recipes.detail.missing")}
        <Text weight="bold">{describeLineAmounts(lines)}</Text>
      </Text>
      {entries.length > 0 && <AddToListButton entries={entries} />}
    </View>
  );
}

function AddToListButton({ entries }) {
  const addToShoppingList = useAddToShoppingList();
  const shoppingItems = useShoppingItems();
  const unlistedEntries = entries.filter((entry) => !isListed(entry, shoppingItems));

  if (unlistedEntries.length === 0) {
    return <Badge label={translate("recipes.detail.listed")} icon="basket-check" tone="success" />;
  }
  return (
    <TextButton
      label={translate("recipes.detail.addToList")}
      icon="basket-plus-outline"
      onPress={() => addToShoppingList(unlistedEntries)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
