import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/themed/IconTile";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";

const REPEAT_INTERVAL_MS = 120;

/** Minus and plus buttons around `children`, which show the value. `onStep` gets -1 or 1. */
export function StepControl({
  label,
  canDecrease,
  canIncrease,
  onStep,
  buttonSize = 36,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      <StepButton
        label={translate("common.decrease", { label })}
        icon="minus"
        size={buttonSize}
        isEnabled={canDecrease}
        onStep={() => onStep(-1)}
      />
      {children}
      <StepButton
        label={translate("common.increase", { label })}
        icon="plus"
        size={buttonSize}
        isEnabled={canIncrease}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

function StepButton({ label, icon, size, isEnabled, onStep }) {
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);

  function handleStep() {
    haptics.signalSelection();
    onStep();
  }

  const repeatStep = useEffectEvent(handleStep);
  useEffect(() => {
    if (isHeld && isEnabled) {
      const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isHeld, isEnabled]);

  return (
    <Touchable
      label={label}
      disabled={!isEnabled}
      hitSlop={6}
      onPress={handleStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    >
      <IconTile icon={icon} size={size} tone={isEnabled ? "primary" : "neutral"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
});
