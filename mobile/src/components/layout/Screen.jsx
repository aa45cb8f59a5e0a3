import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";
import { Divider } from "@/components/themed/Divider";
import { MaxFontScaleContext } from "@/components/themed/Text";

import { Snackbar } from "./Snackbar";

const FIXED_REGION_FONT_SCALE = 1.4;

const FooterHeightContext = createContext(0);

/**
 * The frame of every screen. It clears the safe areas, keeps `footer` above the keyboard, and
 * stacks `floatingActions` on the snackbar. `isFullBleed` lets content run under the status bar.
 */
export function Screen({
  background = "background",
  header,
  footer,
  hasFooterDivider = true,
  floatingActions,
  isFullBleed,
  children,
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const keyboardOffset = { opened: bottomInset + tabBarHeight };
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Box
      background={background}
      style={[styles.fill, { paddingTop: isFullBleed ? 0 : insets.top }]}
    >
      <MaxFontScaleContext value={FIXED_REGION_FONT_SCALE}>{header}</MaxFontScaleContext>
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        <KeyboardStickyView
          offset={keyboardOffset}
          pointerEvents="box-none"
          style={styles.floatingLayer}
        >
          {floatingActions && <View style={styles.floatingActions}>{floatingActions}</View>}
          <Snackbar />
        </KeyboardStickyView>
      </View>
      {footer && (
        <KeyboardStickyView offset={keyboardOffset}>
          <Box background="surface" style={{ paddingBottom: bottomInset }}>
            {hasFooterDivider && <Divider />}
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={styles.footer}
            >
              <MaxFontScaleContext value={FIXED_REGION_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </View>
          </Box>
        </KeyboardStickyView>
      )}
    </Box>
  );
}

/** The scrolling content of a Screen. It keeps the focused input clear of keyboard and footer. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + 40}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingLayer: {
    position: "absolute",
    left: 16,
    right: 16,
    bottom: 12,
    gap: 12,
  },
  floatingActions: {
    flexDirection: "row",
    alignItems: "flex-end",
    alignSelf: "flex-end",
    gap: 10,
    pointerEvents: "box-none",
  },
  footer: { gap: 10, paddingHorizontal: 16, paddingVertical: 12 },
  scrollContent: { flexGrow: 1, gap: 10, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 20 },
});
