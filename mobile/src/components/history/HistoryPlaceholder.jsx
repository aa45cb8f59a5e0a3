import { StyleSheet, View } from "react-native";

import {
  LoadingPlaceholder,
  PlaceholderBlock,
  PlaceholderRows,
} from "@/components/states/LoadingPlaceholder";
import { Card } from "@/components/themed/Card";

const BAR_HEIGHTS = [96, 72, 84, 48, 60, 36];

export function HistoryPlaceholder() {
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <Card style={styles.summary}>
        <PlaceholderBlock width="30%" />
        <PlaceholderBlock width="55%" height={30} />
        <PlaceholderBlock height={66} borderRadius={16} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <PlaceholderBlock key={height} width="10%" height={height} borderRadius={8} />
          ))}
        </View>
      </Card>
      <PlaceholderRows rowCount={3} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
  summary: { gap: 14 },
  bars: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-around" },
});
