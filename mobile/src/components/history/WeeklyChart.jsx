import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { Divider } from "@/components/themed/Divider";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

const MAX_BAR_HEIGHT = 78;

/** Screen readers get the figures as one sentence per week instead of the bars. */
export function WeeklyChart({ weeks }) {
  const title = translate("history.chart.title");
  const maxCount = Math.max(1, ...weeks.map((week) => week.discardedCount));
  const columns = weeks.map(({ startDate, discardedCount }, index) => ({
    date: format(parseISO(startDate), translate("history.chart.weekFormat")),
    count: discardedCount,
    isCurrent: index === weeks.length - 1,
  }));
  const descriptions = columns.map(({ isCurrent, ...values }) =>
    translate(isCurrent ? "history.chart.currentWeek" : "history.chart.pastWeek", values),
  );

  return (
    <View accessible role="img" aria-label={[title, ...descriptions].join(". ")}>
      <Text variant="labelLarge">{title}</Text>
      <View style={styles.columns}>
        {columns.map((column) => (
          <WeekColumn key={column.date} maxCount={maxCount} {...column} />
        ))}
      </View>
    </View>
  );
}

function WeekColumn({ date, count, maxCount, isCurrent }) {
  const textProps = {
    variant: "labelMedium",
    color: isCurrent ? "onSurface" : "onSurfaceVariant",
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };
  return (
    <View style={styles.column}>
      <Text {...textProps}>{count}</Text>
      <Box
        background={isCurrent ? "primary" : "brand"}
        style={[styles.bar, { height: (count / maxCount) * MAX_BAR_HEIGHT }]}
      />
      <Divider style={styles.axis} />
      <Text {...textProps} weight={isCurrent ? "bold" : "medium"}>
        {isCurrent ? translate("history.chart.now") : date}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-end", marginTop: 12, marginHorizontal: -8 },
  column: { flex: 1, alignItems: "center" },
  bar: { width: "62%", marginTop: 2, borderTopLeftRadius: 8, borderTopRightRadius: 8 },
  axis: { alignSelf: "stretch", marginBottom: 6 },
});
