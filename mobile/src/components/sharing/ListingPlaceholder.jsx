import { StyleSheet } from "react-native";

import { DetailScreen } from "@/components/layout/DetailScreen";
import {
  LoadingPlaceholder,
  PlaceholderBlock,
  PlaceholderRows,
} from "@/components/states/LoadingPlaceholder";
import { Box } from "@/components/themed/Box";

export function ListingPlaceholder() {
  return (
    <DetailScreen hero={<Box background="surfaceVariant" style={styles.hero} />}>
      <LoadingPlaceholder style={styles.content}>
        <PlaceholderBlock width="62%" height={28} />
        <PlaceholderBlock width="90%" />
        <PlaceholderBlock width="48%" />
        <PlaceholderRows rowCount={3} />
      </LoadingPlaceholder>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1 },
  content: { gap: 14 },
});
