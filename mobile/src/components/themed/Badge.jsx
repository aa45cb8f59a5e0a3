import { StyleSheet } from "react-native";

import { TONES } from "@/constants/colors";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, icon, tone = "primary", style }) {
  const { foreground, background } = TONES[tone];
  return (
    <Box background={background} style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="labelMedium" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: 999,
  },
});
