import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";

export function IconText({ icon, text, color = "onSurfaceVariant", iconColor = color, ...props }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text color={color} style={styles.text} {...props}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 6 },
  text: { flexShrink: 1 },
});
