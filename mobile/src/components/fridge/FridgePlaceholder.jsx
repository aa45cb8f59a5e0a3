import { StyleSheet, View } from "react-native";

import {
  LoadingPlaceholder,
  PlaceholderBlock,
  PlaceholderRows,
} from "@/components/states/LoadingPlaceholder";
import { Card } from "@/components/themed/Card";

const CHIP_WIDTHS = ["18%", "36%", "25%"];

export function FridgePlaceholder() {
  const groupHeader = (
    <View style={styles.groupHeader}>
      <PlaceholderBlock width={22} height={22} borderRadius={8} />
      <PlaceholderBlock width={90} height={16} />
    </View>
  );
  return (
    <LoadingPlaceholder style={styles.container}>
      <Card style={styles.summary}>
        <View style={styles.summaryLines}>
          <PlaceholderBlock width="75%" height={16} />
          <PlaceholderBlock width="60%" height={12} />
          <PlaceholderBlock width="36%" height={12} />
        </View>
        <PlaceholderBlock width={68} height={68} borderRadius={34} />
      </Card>
      <PlaceholderBlock height={48} borderRadius={14} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <PlaceholderBlock key={width} width={width} height={36} borderRadius={18} />
        ))}
      </View>
      <PlaceholderRows header={groupHeader} rowCount={6} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 10, paddingHorizontal: 16, overflow: "hidden" },
  summary: { height: 100, flexDirection: "row", alignItems: "center", paddingHorizontal: 18 },
  summaryLines: { flex: 1, gap: 10 },
  groupHeader: { flexDirection: "row", alignItems: "center", gap: 8, padding: 14 },
  chips: { flexDirection: "row", gap: 8 },
});
