import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import { Box } from "./Box";
import { Divider } from "./Divider";

export function Card({ style, ...props }) {
  return (
    <Box background="surface" border="outlineVariant" style={[styles.card, style]} {...props} />
  );
}

/** A card without padding, with a divider between each two children. */
export function RowCard({ dividerInset = 60, style, children }) {
  return (
    <Card style={[styles.rowCard, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a card in a virtualized list, where rows have no common parent to draw the card. */
export function CardSlice({ isFirst, isLast, dividerInset = 66, children }) {
  return (
    <Box
      background="surface"
      border="outlineVariant"
      style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: 20, overflow: "hidden" },
  rowCard: { padding: 0 },
  slice: { borderTopWidth: 0, borderBottomWidth: 0, overflow: "hidden" },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: 20,
    borderBottomRightRadius: 20,
    marginBottom: 10,
  },
});
