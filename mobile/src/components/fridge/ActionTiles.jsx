import throttle from "lodash/throttle";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { DOUBLE_TAP_INTERVAL_MS } from "@/constants/motion";
import { useFontScale } from "@/hooks/useFontScale";

const MIN_TILE_WIDTH = 64;

/** A row of `actions`, each `{ label, icon, onPress, disabled? }`. It wraps rather than clips. */
export function ActionTiles({ actions }) {
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  // Thaw replaces Freeze at once, so a double tap would do both.
  const [runAction] = useState(() =>
    throttle((action) => action(), DOUBLE_TAP_INTERVAL_MS, { trailing: false }),
  );

  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, disabled, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={disabled}
          background={disabled ? "surfaceVariant" : "surface"}
          border={disabled ? "surfaceVariant" : "outlineVariant"}
          onPress={() => runAction(onPress)}
          style={[styles.tile, { flexBasis }]}
        >
          {disabled ? <Icon name="lock-outline" /> : <Icon name={icon} color="primary" />}
          <Text
            variant="labelMedium"
            weight="semiBold"
            align="center"
            color={disabled ? "onSurfaceVariant" : "onSurface"}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    minHeight: 66,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 6,
    borderRadius: 16,
  },
});
