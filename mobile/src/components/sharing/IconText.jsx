import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";

export function IconText({ icon, text, isAccented }) {
  const color = isAccented ? "primary" : "onSurfaceVariant";
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodySmall" weight={isAccented && "bold"} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
  text: { flexShrink: 1 },
});
