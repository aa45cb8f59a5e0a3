import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** An action that looks like a link and has no padding, so it aligns with the text around it. */
export function TextButton({ label, icon, color = "primary", disabled, style, ...props }) {
  const textColor = disabled ? "onSurfaceVariant" : color;
  return (
    <Touchable
      label={label}
      disabled={disabled}
      hitSlop={10}
      style={[styles.button, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={textColor} />}
      <Text variant="labelLarge" weight="bold" color={textColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
