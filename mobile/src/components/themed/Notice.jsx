import { StyleSheet, View } from "react-native";

import { TONES } from "@/constants/colors";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** An inline banner. `children` appear below the message, for an action. */
export function Notice({
  title,
  message,
  icon = "information-outline",
  tone = "primary",
  style,
  children,
}) {
  const { foreground, background } = TONES[tone];
  // Text in the primary colour would look like the action below it.
  const textColor = tone === "primary" ? "onPrimaryContainer" : foreground;
  return (
    <Box
      role="alert"
      aria-live="polite"
      background={background}
      style={[styles.notice, children && styles.tallNotice, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {title && (
          <Text variant="titleMedium" color={textColor}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant={title ? "bodySmall" : "bodyMedium"} weight="medium" color={textColor}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
  },
  tallNotice: { alignItems: "flex-start", paddingTop: 12 },
  texts: { flex: 1 },
});
