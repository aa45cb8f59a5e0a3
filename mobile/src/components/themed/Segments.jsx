import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { useServices } from "@/contexts/ServicesContext";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Two or three exclusive `options`: `{ value, label, icon?, trailing?, accessibilityLabel? }`. */
export function Segments({ label, options, value, onChange, style }) {
  const { haptics } = useServices();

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

function Segment({ option, isSelected, onPress }) {
  const selectedColors = useTheme().dark
    ? { background: "primaryContainer", border: "primary" }
    : { background: "surface", border: "surface" };
  const textColor = isSelected ? "primary" : "onSurfaceVariant";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={option.accessibilityLabel ?? option.label}
      hitSlop={{ top: 5, bottom: 5 }}
      onPress={onPress}
      style={[styles.segment, isSelected && styles.selectedSegment]}
      {...(isSelected ? selectedColors : { border: "surfaceVariant" })}
    >
      {option.icon && <Icon name={option.icon} size={18} color={textColor} />}
      <Text
        variant="labelLarge"
        weight={isSelected ? "bold" : "semiBold"}
        color={textColor}
        align="center"
        style={styles.label}
      >
        {option.label}
      </Text>
      {option.trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderRadius: 14 },
  segment: {
    flex: 1,
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 2,
    borderRadius: 11,
  },
  selectedSegment: { boxShadow: "0 1px 3px rgba(9, 22, 30, 0.16)" },
  label: { flexShrink: 1 },
});
