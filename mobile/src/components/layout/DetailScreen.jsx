import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";

import { Screen, ScreenScrollView } from "./Screen";
import { BackButton } from "./StackHeader";

const PANEL_RADIUS = 28;

/** `hero` fills the header, under a rounded panel of `children`. `actions` sit at the top right. */
export function DetailScreen({ hero, actions, footer, refreshControl, children }) {
  const insets = useSafeAreaInsets();
  const heroHeight = Math.min(256, useWindowDimensions().height * 0.34);

  return (
    <Screen isFullBleed footer={footer}>
      <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View style={{ height: heroHeight }}>{hero}</View>
        <Box background="background" style={styles.panel}>
          {children}
        </Box>
      </ScreenScrollView>
      <View style={[styles.toolbar, { top: insets.top + 8 }]}>
        <BackButton isOutlined />
        <View style={styles.actions}>{actions}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  panel: {
    gap: 12,
    marginTop: -PANEL_RADIUS,
    paddingHorizontal: 16,
    paddingTop: 20,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
  toolbar: {
    position: "absolute",
    left: 16,
    right: 16,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  actions: { flexDirection: "row", gap: 8 },
});
