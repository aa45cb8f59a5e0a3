import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  filled: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  neutral: { background: "surfaceVariant", foreground: "onSurface" },
  text: { foreground: "primary" },
  danger: { background: "error", foreground: "onError" },
  dangerTonal: { background: "errorContainer", foreground: "error" },
  dangerText: { foreground: "error" },
};

export function Button({
  label,
  icon,
  variant = "filled",
  isSmall,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const color = disabled ? "onSurfaceVariant" : foreground;

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? 4 : 0}
      background={disabled && background ? "surfaceVariant" : background}
      style={[styles.button, isSmall && styles.smallButton, style]}
      {...props}
    >
      <View style={[styles.content, isLoading && styles.hiddenContent]}>
        {icon && <Icon name={icon} size={isSmall ? 18 : 22} color={color} />}
        <Text
          variant={isSmall ? "labelLarge" : "titleMedium"}
          weight="bold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 16,
  },
  smallButton: { minHeight: 40, paddingHorizontal: 12, borderRadius: 12 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  hiddenContent: { opacity: 0 },
  label: { flexShrink: 1 },
});
