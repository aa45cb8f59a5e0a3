import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";

import { Butler } from "./Butler";

const SCENE_HEIGHT = 230;
const MIN_HEIGHT_FOR_ICON = 120;

/**
 * The butler on a disc, scaled to the height that its siblings leave. `children` are further
 * positioned Stickers.
 */
export function ButlerScene({ butlerId, pose, icon, children }) {
  const [height, setHeight] = useState(0);
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.frame}>
      <View style={[styles.scene, { transform: [{ scale: height / SCENE_HEIGHT }] }]}>
        <Box background="primaryContainer" style={styles.disc} />
        <Butler butlerId={butlerId} pose={pose} size={210} style={styles.butler} />
        {icon && height >= MIN_HEIGHT_FOR_ICON && (
          <Sticker angle={-10} style={styles.iconSticker}>
            <Icon name={icon} size={28} />
          </Sticker>
        )}
        {children}
      </View>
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
  frame: { width: 220, minHeight: 72, maxHeight: SCENE_HEIGHT, flexGrow: 1, pointerEvents: "none" },
  scene: { position: "absolute", width: "100%", height: SCENE_HEIGHT, transformOrigin: "top" },
  disc: { aspectRatio: 1, borderRadius: 999 },
  butler: { position: "absolute", bottom: 0, alignSelf: "center" },
  sticker: { position: "absolute", padding: 10, borderRadius: 14 },
  iconSticker: { top: "22%", right: "92%" },
});
