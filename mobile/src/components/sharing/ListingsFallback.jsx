import { StyleSheet, View } from "react-native";

import { LoadingPlaceholder, PlaceholderBlock } from "@/components/states/LoadingPlaceholder";
import { QueryFallback } from "@/components/states/QueryFallback";
import { Card } from "@/components/themed/Card";

const TITLE_WIDTHS = ["70%", "55%", "80%"];

export function ListingsFallback({ query }) {
  const placeholder = (
    <LoadingPlaceholder style={styles.list}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.card}>
          <PlaceholderBlock width={76} height={76} borderRadius={16} />
          <View style={styles.lines}>
            <PlaceholderBlock width={titleWidth} />
            <PlaceholderBlock width="50%" height={10} />
            <PlaceholderBlock width="85%" height={10} />
          </View>
        </Card>
      ))}
    </LoadingPlaceholder>
  );
  return <QueryFallback query={query} placeholder={placeholder} />;
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, paddingHorizontal: 16, overflow: "hidden" },
  card: { flexDirection: "row", alignItems: "center", gap: 14, padding: 10 },
  lines: { flex: 1, gap: 10 },
});
