import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons that share a row, and stack when their labels do not fit side by side. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cell: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
