import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { formatInlineName } from "@/domain/digestText";
import { buildRecipeParams, listDueFoods, summarizeDueFoods } from "@/domain/dueFoods";
import { useIngredients } from "@/hooks/sync/rows";
import { useButlerLine } from "@/hooks/useButler";
import { useFontScale } from "@/hooks/useFontScale";

import { ButlerOnDisc } from "./ButlerOnDisc";

const POSES = { expiring: "neutral", pastDate: "concerned", fresh: "happy" };
const MIN_REGULAR_WIDTH = 380;

export function ButlerSummaryCard() {
  const navigation = useNavigation();
  const { leadDays, displayName, displayNameConfirmed } = useProfile();
  const isCompact = useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
  const today = useToday();
  const ingredients = useIngredients();
  const { variant, foods } = useMemo(
    () => summarizeDueFoods(listDueFoods(ingredients, today, leadDays)),
    [ingredients, today, leadDays],
  );
  const title = translate(`alerts.summary.${variant}.title`, { count: foods.length });
  const line = useButlerLine(`alerts.summary.${variant}.line`, {
    food: foods[0] && formatInlineName(foods[0].name),
    address: displayNameConfirmed ? translate("alerts.summary.address", { name: displayName }) : "",
  });
  const action = translate(variant === "pastDate" ? "alerts.summary.review" : "alerts.findRecipe");

  function openSuggestion() {
    if (variant === "pastDate") {
      navigation.navigate("Digest", { ingredientIds: foods.map((food) => food.id) });
    } else {
      navigation.navigate("Recipes", buildRecipeParams(foods, today));
    }
  }

  return (
    <Touchable
      role="link"
      label={`${title}. ${line} ${action}`}
      background="summaryCard"
      onPress={openSuggestion}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text
          variant={isCompact ? "titleMedium" : "titleLarge"}
          weight="bold"
          color="onSummaryCard"
        >
          {title}
        </Text>
        <Text color="onSummaryCard" numberOfLines={3}>
          {line}
        </Text>
        <View style={styles.action}>
          <Text variant="labelLarge" weight="bold" color="onSummaryCard">
            {action}
          </Text>
          <Icon name="arrow-right" size={16} color="onSummaryCard" />
        </View>
      </View>
      <ButlerOnDisc pose={POSES[variant]} scale={isCompact ? 0.64 : 1} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 100, flexDirection: "row", borderRadius: 20, overflow: "hidden" },
  texts: {
    flex: 1,
    justifyContent: "center",
    paddingLeft: 18,
    paddingRight: 4,
    paddingVertical: 12,
  },
  action: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 8 },
});
