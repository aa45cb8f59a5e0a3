import { StyleSheet } from "react-native";

import { useServices } from "@/contexts/ServicesContext";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { TransitionView } from "./Motion";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 18;

/** A labelled switch. The whole row is the control. */
export function SwitchRow({ label, icon, isOn, onChange, style, ...props }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.signalSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={handlePress}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} />}
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
      <Box background={isOn ? "primary" : "outline"} style={styles.track}>
        <TransitionView targetStyle={{ transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] }}>
          <Box background="onPrimary" style={styles.thumb}>
            {isOn && <Icon name="check" size={15} color="primary" />}
          </Box>
        </TransitionView>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 16,
  },
  label: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: 14, alignItems: "flex-start" },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: "center",
    justifyContent: "center",
  },
});
