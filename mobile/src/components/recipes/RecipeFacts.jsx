import { StyleSheet, View } from "react-native";

import { EXPIRY_APPEARANCES } from "@/components/ingredients/ExpiryBadge";
import { Badge } from "@/components/themed/Badge";
import { IconText } from "@/components/themed/IconText";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { countExpiringLines } from "@/domain/recipeMatching";

/** Time, servings and the number of expiring foods. `match` is a result of `matchRecipe`. */
export function RecipeFacts({ recipe, match, servingsText }) {
  const expiringCount = countExpiringLines(match, useToday(), useProfile().leadDays);
  return (
    <View style={styles.row}>
      <View style={styles.facts}>
        <IconText
          icon="clock-outline"
          text={translate("recipes.minutes", { count: recipe.minutes })}
        />
        <IconText icon="account-multiple-outline" text={servingsText} />
      </View>
      {expiringCount > 0 && (
        <Badge
          label={translate("recipes.usesExpiring", { count: expiringCount })}
          {...EXPIRY_APPEARANCES.soon}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
  facts: { minHeight: 26, flexDirection: "row", alignItems: "center", gap: 10 },
});
