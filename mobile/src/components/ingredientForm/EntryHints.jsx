import { StyleSheet, View } from "react-native";

import { EstimatedBadge } from "@/components/ingredients/ExpiryBadge";
import { Notice } from "@/components/themed/Notice";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { formatDay } from "@/domain/dateText";
import { describeEstimate } from "@/domain/entryText";
import { getDaysLeft } from "@/domain/expiry";
import { useSetEntryValues } from "@/hooks/ingredientForm/useEntryForm";

export function EstimateHint({ ingredient }) {
  return (
    <View accessible style={styles.estimate}>
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.estimateText}>
        {describeEstimate(ingredient)}
      </Text>
      <EstimatedBadge />
    </View>
  );
}

export function PastDateHint({ ingredient }) {
  const daysLeft = getDaysLeft(ingredient, useToday());
  if (daysLeft === null || daysLeft >= 0) {
    return null;
  }
  const message = translate("ingredientForm.pastDate", { count: -daysLeft });
  return <Notice tone="warning" icon="calendar-alert" message={message} />;
}

/** A move never changes a printed date, so the estimate for the new storage is only offered. */
export function OfferedEstimateHint({ offeredDate }) {
  const setEntryValues = useSetEntryValues();
  const date = formatDay(offeredDate, useToday());
  return (
    <Notice icon="approximately-equal" message={translate("ingredientForm.offer.message")}>
      <TextButton
        label={translate("ingredientForm.offer.accept", { date })}
        onPress={() => setEntryValues({ estimatePolicy: "ifOffered" })}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  estimate: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 4 },
  estimateText: { flex: 1 },
});
