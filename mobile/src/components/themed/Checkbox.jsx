import { StyleSheet } from "react-native";

import { useServices } from "@/contexts/ServicesContext";

import { Box } from "./Box";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function Checkbox({ label, isChecked, isRound, onChange }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.signalSelection();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} isRound={isRound} />
    </Touchable>
  );
}

/** The picture of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked, isRound }) {
  return (
    <Box
      background={isChecked ? "primary" : undefined}
      border={isChecked ? "primary" : "outline"}
      style={[styles.mark, isRound && styles.roundMark]}
    >
      {isChecked && <Icon name="check-bold" size={16} color="onPrimary" />}
    </Box>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, height: 48, alignItems: "center", justifyContent: "center" },
  mark: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 8,
    alignItems: "center",
    justifyContent: "center",
  },
  roundMark: { borderRadius: 12 },
});
