import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";

import { Screen, ScreenScrollView } from "./Screen";
import { BackButton } from "./StackHeader";

const PANEL_RADIUS = 28;
const TOOLBAR_HEIGHT = 60;
const TITLE_BASELINE_OFFSET = 44;
const MAX_LARGE_TITLE_LENGTH = 24;

/**
 * `hero` fills the header, under a rounded panel of `children`. The toolbar holds `actions`, and
 * `title` once the panel's own has scrolled away.
 */
export function DetailScreen({ title, hero, actions, footer, refreshControl, children }) {
  const insets = useSafeAreaInsets();
  const heroHeight = Math.min(256, useWindowDimensions().height * 0.34);
  const toolbarHeight = insets.top + TOOLBAR_HEIGHT;
  const [isPanelUnderToolbar, setIsPanelUnderToolbar] = useState(false);
  const [isTitleUnderToolbar, setIsTitleUnderToolbar] = useState(false);

  function handleScroll({ nativeEvent }) {
    const panelTop = heroHeight - PANEL_RADIUS - nativeEvent.contentOffset.y;
    setIsPanelUnderToolbar(panelTop < toolbarHeight);
    setIsTitleUnderToolbar(panelTop + TITLE_BASELINE_OFFSET < toolbarHeight);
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
        style={[styles.toolbar, { height: toolbarHeight, paddingTop: insets.top }]}
      >
        <BackButton isOutlined />
        {isTitleUnderToolbar && (
          <Text aria-hidden variant="titleLarge" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        <View style={styles.actions}>{actions}</View>
      </Box>
    </Screen>
  );
}

export function DetailTitle({ title, style }) {
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? "headlineSmall" : "headlineMedium";
  return (
    <Text role="heading" variant={variant} style={style}>
      {title}
    </Text>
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
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  title: { flex: 1 },
  actions: { flexDirection: "row", gap: 8 },
});
