import { StyleSheet } from "react-native";

import {
  LoadingPlaceholder,
  PlaceholderBlock,
  PlaceholderRows,
} from "@/components/states/LoadingPlaceholder";
import { Card } from "@/components/themed/Card";

export function HouseholdPlaceholder() {
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <Card style={styles.hero}>
        <PlaceholderBlock width={84} height={84} borderRadius={42} />
        <PlaceholderBlock width="64%" height={22} />
        <PlaceholderBlock width="52%" />
      </Card>
      <PlaceholderRows rowCount={2} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: 46, paddingHorizontal: 16, paddingTop: 4 },
  hero: { alignItems: "center", gap: 18, paddingVertical: 26 },
});
