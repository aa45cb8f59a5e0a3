import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { FoodTile } from "@/components/artwork/FoodTile";
import { Button } from "@/components/themed/Button";
import { RowCard } from "@/components/themed/Card";
import { IconButton } from "@/components/themed/IconButton";
import { ListRow } from "@/components/themed/ListRow";
import { ProgressBar } from "@/components/themed/ProgressBar";
import { SwitchRow } from "@/components/themed/SwitchRow";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";

/** `suggestions` is the result of `useSuggestions`. */
export function SuggestCard({ suggestions }) {
  const { requiredIngredient } = suggestions;
  return (
    <RowCard dividerInset={0}>
      {suggestions.isSuggesting ? <ProgressRow /> : <QuestionRow suggestions={suggestions} />}
      {requiredIngredient && (
        <ListRow
          leading={<FoodTile food={requiredIngredient} />}
          title={requiredIngredient.name}
          subtitle={translate("recipes.requiredIngredient")}
          trailing={
            <IconButton
              label={translate("recipes.clearRequiredIngredient")}
              icon="close"
              color="onSurfaceVariant"
              onPress={suggestions.clearRequiredIngredient}
            />
          }
        />
      )}
      <SwitchRow
        label={translate("recipes.prioritiseExpiring")}
        isOn={suggestions.prioritiseExpiring}
        onChange={suggestions.setPrioritiseExpiring}
      />
    </RowCard>
  );
}

function QuestionRow({ suggestions }) {
  const { latestQuery, canSuggest, error, requestSuggestion } = suggestions;
  const hasAvatar = !useIsWindowNarrow();
  return (
    <View style={styles.row}>
      {hasAvatar && <ButlerAvatar pose={canSuggest && !error ? "happy" : "concerned"} />}
      <View style={styles.texts}>
        <Text variant="titleMedium" weight="bold">
          {translate("recipes.question")}
        </Text>
        {latestQuery.data && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {translate("recipes.remaining", {
              remainingCount: latestQuery.data.remainingCount,
              dailyLimit: latestQuery.data.dailyLimit,
            })}
          </Text>
        )}
      </View>
      <Button
        isSmall
        label={translate("recipes.suggest")}
        icon="creation"
        disabled={!canSuggest}
        onPress={requestSuggestion}
        style={styles.button}
      />
    </View>
  );
}

function ProgressRow() {
  const butlerLine = useButlerLine("recipes.suggesting");
  return (
    <View style={styles.row}>
      <ButlerAvatar pose="searching" />
      <View style={[styles.texts, styles.progress]}>
        <Text aria-live="polite" variant="titleMedium" weight="bold">
          {butlerLine}
        </Text>
        <ProgressBar label={butlerLine} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the button wraps to a line of its own, which it then fills.
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12, padding: 14 },
  texts: { flexGrow: 100, flexShrink: 1, flexBasis: 116 },
  button: { flexGrow: 1 },
  progress: { gap: 8 },
});
