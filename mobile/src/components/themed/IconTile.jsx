import { StyleSheet } from "react-native";

import { TONES } from "@/constants/colors";

import { Box } from "./Box";
import { Icon } from "./Icon";

export function IconTile({ icon, tone = "primary", size = 36 }) {
  const { foreground, background } = TONES[tone];
  return (
    <Box
      background={background}
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32 }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
