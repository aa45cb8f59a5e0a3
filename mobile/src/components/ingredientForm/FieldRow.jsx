import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";

const MIN_FIELD_WIDTH = 130;

/** Fields of equal width side by side. With large text they stack. */
export function FieldRow({ children }) {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={[styles.field, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  field: { flexGrow: 1 },
});
