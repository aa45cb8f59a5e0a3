import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";
import { LARGE_FONT_SCALE } from "@/constants/typography";

/** The border and floating label of a field on a surface. `accentColor` marks focus or an error. */
export function FieldOutline({ label, accentColor, children }) {
  return (
    <View style={styles.field}>
      <Box
        border={accentColor ?? "outline"}
        style={[styles.border, accentColor && styles.accentBorder]}
      />
      {children}
      {label && (
        <Box aria-hidden background="surface" style={styles.label}>
          <Text
            variant="labelMedium"
            weight="semiBold"
            color={accentColor ?? "onSurfaceVariant"}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            numberOfLines={1}
          >
            {label}
          </Text>
        </Box>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginTop: 6,
    paddingHorizontal: 14,
  },
  border: { position: "absolute", inset: 0, borderRadius: 14, pointerEvents: "none" },
  accentBorder: { borderWidth: 2 },
  label: {
    position: "absolute",
    top: -8,
    left: 10,
    maxWidth: "90%",
    paddingHorizontal: 4,
    pointerEvents: "none",
  },
});
