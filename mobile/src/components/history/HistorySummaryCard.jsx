import { StyleSheet, View } from "react-native";

import { Butler } from "@/components/artwork/Butler";
import { Box } from "@/components/themed/Box";
import { Card } from "@/components/themed/Card";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { TONES } from "@/constants/colors";
import { translate } from "@/constants/i18n";
import { getWasteTrend } from "@/domain/history";
import { useButlerLine } from "@/hooks/useButler";

import { OUTCOME_APPEARANCES } from "./OutcomeBadge";
import { WeeklyChart } from "./WeeklyChart";

const POSES = {
  inactive: "searching",
  nothingSaved: "neutral",
  noWaste: "happy",
  improving: "happy",
  steady: "neutral",
};

/** @param {{ summary: import("@/api/schema").HistorySummary }} props */
export function HistorySummaryCard({ summary }) {
  const { savedPercent: percent, counts, weeks } = summary;
  const trend = getWasteTrend(summary);
  const line = useButlerLine(`history.summary.trends.${trend}`);
  const headlineKey = percent === null ? "history.summary.noActivity" : "history.summary.saved";

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View accessible style={styles.texts}>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {translate("history.summary.period", { count: weeks.length })}
          </Text>
          <Text variant="headlineMedium">{translate(headlineKey, { percent })}</Text>
          <Text color="onSurfaceVariant">{line}</Text>
        </View>
        <Butler pose={POSES[trend]} size={88} />
      </View>
      <Box background="background" style={styles.totals}>
        {Object.keys(OUTCOME_APPEARANCES).map((status) => (
          <OutcomeTotal key={status} status={status} count={counts[status]} />
        ))}
      </Box>
      <WeeklyChart weeks={weeks} />
    </Card>
  );
}

function OutcomeTotal({ status, count }) {
  const { icon, tone } = OUTCOME_APPEARANCES[status];
  const label = translate(`history.filters.${status}`);
  return (
    <View
      accessible
      aria-label={translate("history.summary.total", { count, label })}
      style={styles.total}
    >
      <Text variant="headlineSmall">{count}</Text>
      <View style={styles.totalLabel}>
        <Icon name={icon} size={15} color={TONES[tone].foreground} />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 10 },
  top: { flexDirection: "row", alignItems: "center", gap: 8 },
  texts: { flex: 1 },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 8,
    marginTop: 8,
    marginBottom: 14,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
  },
  total: { flexGrow: 1 },
  totalLabel: { flexDirection: "row", alignItems: "center", gap: 4 },
});
