import { StyleSheet, View } from "react-native";

import { Text } from "@/components/themed/Text";

/** The second line of a row: `text`, then a `highlight` such as "Not synced". */
export function RowDetails({ text, highlight }) {
  return (
    <View style={styles.row}>
      {Boolean(text) && (
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
          {text}
        </Text>
      )}
      {Boolean(highlight) && (
        <Text variant="bodySmall" weight="bold" color="primary" style={styles.text}>
          {highlight}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  text: { flexShrink: 1 },
});
