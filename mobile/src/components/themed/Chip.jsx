import mapValues from "lodash/mapValues";
import { StyleSheet } from "react-native";
// On Android, the drag gesture of a sheet would take over React Native's own ScrollView.
import { ScrollView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { useServices } from "@/contexts/ServicesContext";
import { useColors } from "@/hooks/useColors";

import { buildTransition } from "./Motion";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const AnimatedText = Animated.createAnimatedComponent(Text);

const DEFAULT_COLORS = {
  fill: "surface",
  border: "outlineVariant",
  label: "onSurface",
  count: "onSurfaceVariant",
};
const SELECTED_COLORS = {
  fill: "inverseSurface",
  border: "inverseSurface",
  label: "inverseOnSurface",
  count: "inverseOnSurface",
};

/** A button, or one of several exclusive choices if `isSelected` is given. */
export function Chip({ label, count, isSelected, leading, trailing, onPress, style, ...props }) {
  const { haptics } = useServices();
  const palette = useColors();
  const colors = mapValues(isSelected ? SELECTED_COLORS : DEFAULT_COLORS, (key) => palette[key]);
  const fillStyle = buildTransition({ backgroundColor: colors.fill, borderColor: colors.border });

  function handlePress() {
    if (!isSelected) {
      haptics.signalSelection();
    }
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      label={count === undefined ? label : `${label} ${count}`}
      hitSlop={6}
      onPress={handlePress}
      style={[styles.chip, style]}
      {...props}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      {leading}
      <ChipText color={colors.label}>{label}</ChipText>
      {count !== undefined && <ChipText color={colors.count}>{count}</ChipText>}
      {trailing}
    </Touchable>
  );
}

function ChipText({ color, children }) {
  return (
    <AnimatedText variant="labelLarge" style={buildTransition({ color })}>
      {children}
    </AnimatedText>
  );
}

/** Scrolls sideways to the screen's edges. `margin` is the horizontal padding of its parent. */
export function ChipRow({ margin = 16, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -margin }]}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: margin }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 15,
  },
  fill: { position: "absolute", inset: 0, borderWidth: 1, borderRadius: 999 },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -6 },
  rowContent: { alignItems: "center", gap: 8, paddingVertical: 6 },
});
