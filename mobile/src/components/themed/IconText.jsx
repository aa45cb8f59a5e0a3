import { StyleSheet, View } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** A line of text after an icon. Other props go to Text. */
export function IconText({ icon, text, color = "onSurfaceVariant", iconColor = color, ...props }) {
  const iconSize = 16 * useFontScale();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={iconSize} color={iconColor} />
      </View>
      <Text variant="bodySmall" color={color} style={styles.text} {...props}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 5, maxWidth: "100%" },
  // Centres the icon on the first line of text.
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
