import clamp from "lodash/clamp";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";
import { useFontScale } from "@/hooks/useFontScale";

import { Butler } from "./Butler";

/** The butler on a disc, for full-screen states. `children` are further positioned Stickers. */
export function ButlerScene({ butlerId, pose, icon, children }) {
  // On a short screen, or with large text, the scene gives way to the text and the buttons.
  const size = clamp((useWindowDimensions().height - 360 * useFontScale()) * 0.46, 96, 220);
  return (
    <View style={{ width: size, height: size * 1.05 }}>
      <Box background="primaryContainer" style={[styles.disc, { width: size, height: size }]} />
      <Butler butlerId={butlerId} pose={pose} size={size * 0.95} style={styles.butler} />
      {icon && (
        <Sticker angle={-10} style={styles.iconSticker}>
          <Icon name={icon} size={28} />
        </Sticker>
      )}
      {children}
    </View>
  );
}

/** A small tilted card. `style` gives its absolute position. */
export function Sticker({ angle, style, children }) {
  return (
    <Box
      background="surface"
      border="outlineVariant"
      style={[styles.sticker, { transform: [{ rotate: `${angle}deg` }] }, style]}
    >
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999 },
  butler: { position: "absolute", bottom: 0, alignSelf: "center" },
  sticker: { position: "absolute", padding: 10, borderRadius: 14 },
  iconSticker: { top: "22%", right: "92%" },
});
