import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { Box } from "@/components/themed/Box";
import { RowCard } from "@/components/themed/Card";
import { FADE_IN_KEYFRAMES } from "@/components/themed/Motion";
import { translate } from "@/constants/i18n";
import { FADE_DURATION_MS } from "@/constants/motion";

const APPEAR_DELAY_MS = 150;
const PULSE_DURATION_MS = 900;
const PULSE_KEYFRAMES = css.keyframes({ to: { opacity: 0.5 } });

/** Pulses a skeleton made of PlaceholderBlocks. It appears late, so a fast load does not flash. */
export function LoadingPlaceholder({ style, children }) {
  const animationStyle = {
    animationName: useReducedMotion() ? [FADE_IN_KEYFRAMES] : [FADE_IN_KEYFRAMES, PULSE_KEYFRAMES],
    animationDelay: [APPEAR_DELAY_MS, APPEAR_DELAY_MS + FADE_DURATION_MS],
    animationDuration: [FADE_DURATION_MS, PULSE_DURATION_MS],
    animationIterationCount: [1, "infinite"],
    animationFillMode: ["backwards", "none"],
    animationDirection: "alternate",
  };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate("common.loading")}
      style={[animationStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

export function PlaceholderBlock({ width, height = 14, borderRadius = 12 }) {
  return <Box background="surfaceVariant" style={{ width, height, borderRadius }} />;
}

export function PlaceholderRows({ header, rowCount }) {
  return (
    <RowCard dividerInset={66}>
      {header}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <PlaceholderBlock width={40} height={40} />
          <View style={styles.lines}>
            <PlaceholderBlock width={index % 2 ? "80%" : "62%"} />
            <PlaceholderBlock width="45%" height={10} />
          </View>
          <PlaceholderBlock width={64} height={26} />
        </View>
      ))}
    </RowCard>
  );
}

export function ListPlaceholder() {
  return (
    <LoadingPlaceholder style={styles.list}>
      <PlaceholderRows rowCount={5} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingTop: 4 },
  row: { height: 56, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14 },
  lines: { flex: 1, gap: 8 },
});
