import { StyleSheet } from "react-native";
// On Android, the drag gesture of a sheet would take over React Native's own ScrollView.
import { ScrollView } from "react-native-gesture-handler";

import { useServices } from "@/contexts/ServicesContext";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A button, or one of several exclusive choices if `isSelected` is given. */
export function Chip({ label, count, isSelected, leading, trailing, onPress, style, ...props }) {
  const { haptics } = useServices();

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
      background={isSelected ? "inverseSurface" : "surface"}
      border={isSelected ? "inverseSurface" : "outlineVariant"}
      onPress={handlePress}
      style={[styles.chip, style]}
      {...props}
    >
      {leading}
      <Text variant="labelLarge" color={isSelected ? "inverseOnSurface" : "onSurface"}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="labelLarge" color={isSelected ? "inverseOnSurface" : "onSurfaceVariant"}>
          {count}
        </Text>
      )}
      {trailing}
    </Touchable>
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
    paddingHorizontal: 14,
    borderRadius: 999,
  },
  // The vertical padding keeps the chips' hit slop inside the scroll view.
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -6 },
  rowContent: { alignItems: "center", gap: 8, paddingVertical: 6 },
});
