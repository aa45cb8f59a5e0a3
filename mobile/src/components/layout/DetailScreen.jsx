import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";

import { Screen, ScreenScrollView } from "./Screen";
import { BackButton } from "./StackHeader";

const PANEL_RADIUS = 28;
const TOOLBAR_HEIGHT = 60;

/** `hero` fills the header, under a rounded panel of `children`. `actions` sit at the top right. */
export function DetailScreen({ hero, actions, footer, refreshControl, children }) {
  const insets = useSafeAreaInsets();
  const heroHeight = Math.min(256, useWindowDimensions().height * 0.34);
  const toolbarHeight = insets.top + TOOLBAR_HEIGHT;
  const [isPanelUnderToolbar, setIsPanelUnderToolbar] = useState(false);

  function handleScroll({ nativeEvent }) {
    const panelTop = heroHeight - PANEL_RADIUS - nativeEvent.contentOffset.y;
    setIsPanelUnderToolbar(panelTop < toolbarHeight);
  }

  return (
    <Screen isFullBleed footer={footer}>
      <ScreenScrollView
        onScroll={handleScroll}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View style={{ height: heroHeight }}>{hero}</View>
        <Box background="background" style={styles.panel}>
          {children}
        </Box>
      </ScreenScrollView>
      <Box
        background={isPanelUnderToolbar && "background"}
        style={[styles.toolbar, { height: toolbarHeight }]}
      >
        <BackButton isOutlined />
        <View style={styles.actions}>{actions}</View>
      </Box>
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
    top: 0,
    width: "100%",
    alignItems: "flex-end",
    paddingHorizontal: 16,
    paddingBottom: 8,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  actions: { flexDirection: "row", gap: 8 },
});
