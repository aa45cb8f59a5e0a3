import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { canLinkToRecipes, isReserved } from "@/domain/recipeMatching";
import { useHouseholdListings } from "@/hooks/queries/sharing";
import { useButlerLine } from "@/hooks/useButler";

/** Links to recipes that use `ingredient`. Renders nothing if no recipe may use it. */
export function RecipePrompt({ ingredient }) {
  const navigation = useNavigation();
  const today = useToday();
  const listings = useHouseholdListings();
  const butlerLine = useButlerLine("recipes.prompt");

  if (!canLinkToRecipes(ingredient, today) || isReserved(ingredient, listings)) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ButlerAvatar size={40} />
      <Text color="onSurfaceVariant" style={styles.line}>
        {butlerLine}
      </Text>
      <TextButton
        label={translate("tabs.Recipes")}
        onPress={() =>
          navigation.popTo("Tabs", { screen: "Recipes", params: { ingredientId: ingredient.id } })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 4 },
  line: { flex: 1 },
});
