import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";

/** A row of `actions`, each `{ label, icon, onPress, disabled? }`. It wraps rather than clips. */
export function ActionTiles({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, disabled, onPress }) => (
        <Touchable
          key={label}
          label={label}
          disabled={disabled}
          background={disabled ? "surfaceVariant" : "surface"}
          border={disabled ? "surfaceVariant" : "outlineVariant"}
          onPress={onPress}
          style={styles.tile}
        >
          {disabled ? <Icon name="lock-outline" /> : <Icon name={icon} color="primary" />}
          <Text
            variant="bodySmall"
            weight="semiBold"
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
    minWidth: "22%",
    minHeight: 66,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    padding: 1,
    borderRadius: 16,
  },
});
