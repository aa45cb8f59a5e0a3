import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { LARGE_FONT_SCALE } from "@/constants/typography";
import { useServices } from "@/contexts/ServicesContext";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { TransitionView } from "./Motion";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;

/** Two or three exclusive `options`: `{ value, label, icon?, trailing?, accessibilityLabel? }`. */
export function Segments({ label, options, value, onChange, style }) {
  const { haptics } = useServices();
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectOption(option) {
    if (option.value !== value) {
      haptics.signalSelection();
      onChange(option.value);
    }
  }

  return (
    <Box
      role="radiogroup"
      aria-label={label}
      background="surfaceVariant"
      style={[styles.track, style]}
    >
      {selectedIndex >= 0 && <SelectionIndicator index={selectedIndex} count={options.length} />}
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Box>
  );
}

function SelectionIndicator({ index, count }) {
  const colors = useTheme().dark
    ? { background: "primaryContainer", border: "primary" }
    : { background: "surface", border: "surface" };
  const widthPercent = 100 / count;

  return (
    <View style={styles.indicatorLayer}>
      <TransitionView
        targetStyle={{ left: `${index * widthPercent}%` }}
        style={[styles.indicatorFrame, { width: `${widthPercent}%` }]}
      >
        <Box {...colors} style={styles.indicator} />
      </TransitionView>
    </View>
  );
}

function Segment({ option, isSelected, onPress }) {
  const textColor = isSelected ? "primary" : "onSurfaceVariant";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={option.accessibilityLabel ?? option.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={option.label}
      hitSlop={{ top: 5, bottom: 5 }}
      onPress={onPress}
      style={styles.segment}
    >
      {option.icon && <Icon name={option.icon} size={18} color={textColor} />}
      <Text
        variant="labelLarge"
        weight={isSelected ? "bold" : "semiBold"}
        color={textColor}
        align="center"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.label}
      >
        {option.label}
      </Text>
      {option.trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: TRACK_PADDING, borderRadius: 14 },
  segment: {
    flex: 1,
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 3,
  },
  indicatorLayer: { position: "absolute", inset: TRACK_PADDING },
  indicatorFrame: { position: "absolute", height: "100%" },
  indicator: { flex: 1, borderRadius: 11, boxShadow: "0 1px 3px rgba(9, 22, 30, 0.16)" },
  label: { flexShrink: 1 },
});
