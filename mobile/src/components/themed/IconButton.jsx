import { StyleSheet } from "react-native";

import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const OUTLINED_COLORS = { background: "surface", border: "outlineVariant" };

export function IconButton({ icon, color = "onSurface", isOutlined, badgeCount, style, ...props }) {
  return (
    <Touchable
      hitSlop={2}
      style={[styles.button, style]}
      {...(isOutlined && OUTLINED_COLORS)}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -3, right: -3 },
});
