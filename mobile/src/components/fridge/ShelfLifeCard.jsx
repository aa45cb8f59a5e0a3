import { StyleSheet, View } from "react-native";

import { EstimatedBadge } from "@/components/ingredients/ExpiryBadge";
import { Box } from "@/components/themed/Box";
import { Card } from "@/components/themed/Card";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { formatDaysLeft, formatInlineDay } from "@/domain/dateText";
import { getDaysLeft, isPastDate } from "@/domain/expiry";
import { describeDate } from "@/domain/ingredientText";
import { getShelfLifeProgress } from "@/domain/shelfLifeProgress";

const MAX_SEGMENT_COUNT = 14;
const BAR_COLORS = {
  fresh: "success",
  soon: "warningIndicator",
  today: "urgent",
  expired: "error",
  check_before_use: "warningIndicator",
};

/** `status` is the ingredient's expiry status, which is null without a date. */
export function ShelfLifeCard({ ingredient, status }) {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="headlineSmall" color={status === "expired" ? "error" : "onSurface"}>
          {status ? formatDaysLeft(getDaysLeft(ingredient, today)) : translate("dateKind.none")}
        </Text>
        {status && ingredient.dateEstimated && <EstimatedBadge />}
      </View>
      {status && <ShelfLifeBar status={status} {...getShelfLifeProgress(ingredient, today)} />}
      <View style={styles.row}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {translate("fridge.detail.bought", {
            day: formatInlineDay(ingredient.purchasedOn, today),
          })}
        </Text>
        {status && (
          <Text variant="bodySmall" weight="semiBold">
            {describeDate(ingredient, today)}
          </Text>
        )}
      </View>
    </Card>
  );
}

function ShelfLifeBar({ status, remainingDays, totalDays }) {
  const color = BAR_COLORS[status];
  if (isPastDate(status)) {
    return <Box background={color} style={styles.bar} />;
  }
  if (totalDays > MAX_SEGMENT_COUNT) {
    const width = `${(100 * remainingDays) / totalDays}%`;
    return (
      <Box background="surfaceVariant" style={styles.bar}>
        <Box background={color} style={[styles.bar, styles.remainingPart, { width }]} />
      </Box>
    );
  }
  return (
    <View style={styles.segments}>
      {Array.from({ length: totalDays }, (_, index) => (
        <Box
          key={index}
          background={index < totalDays - remainingDays ? "surfaceVariant" : color}
          style={[styles.bar, styles.segment]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  bar: { height: 8, borderRadius: 4 },
  remainingPart: { minWidth: 8, alignSelf: "flex-end" },
  segments: { flexDirection: "row", gap: 4 },
  segment: { flex: 1 },
});
