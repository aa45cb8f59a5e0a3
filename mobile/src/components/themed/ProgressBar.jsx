import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "@/hooks/useColors";

/** `progress` is 0 to 1. Without it the bar is indeterminate. */
export function ProgressBar({ label, progress, color = "brand" }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={progress === undefined && !isMotionReduced}
        progress={progress}
        color={colors[color]}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: 4 },
});
