import { StyleSheet, View } from "react-native";

import { Text } from "./Text";

/** A large heading with an optional `trailing` link or remark. */
export function SectionTitle({ title, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** The small heading above a card or a form control. */
export function GroupLabel({ title, style }) {
  return (
    <Text
      role="heading"
      variant="labelLarge"
      color="onSurfaceVariant"
      style={[styles.label, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    marginTop: 6,
    paddingHorizontal: 4,
  },
  label: { marginTop: 6, paddingHorizontal: 4 },
});
