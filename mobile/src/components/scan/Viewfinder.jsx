import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Box } from "@/components/themed/Box";

const SWEEP_DURATION_MS = 1600;
const CORNERS = [
  { rotate: "0deg", position: { top: 0, left: 0 } },
  { rotate: "90deg", position: { top: 0, right: 0 } },
  { rotate: "180deg", position: { bottom: 0, right: 0 } },
  { rotate: "270deg", position: { bottom: 0, left: 0 } },
];

/** Four corner brackets, `inset` from the edges of the parent. */
export function ViewfinderCorners({ inset = 12 }) {
  return (
    <View style={[styles.layer, { inset }]}>
      {CORNERS.map(({ rotate, position }) => (
        <Box
          key={rotate}
          border="brand"
          style={[styles.corner, position, { transform: [{ rotate }] }]}
        />
      ))}
    </View>
  );
}

/** A line that moves up and down its parent. Renders nothing with reduced motion. */
export function SweepLine() {
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.layer}>
      <Animated.View style={sweepStyle}>
        <Box background="brand" style={styles.glow} />
        <Box background="brand" style={styles.line} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  corner: {
    position: "absolute",
    width: 38,
    height: 38,
    borderWidth: 0,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: 18,
  },
  glow: { position: "absolute", top: -9, left: 0, right: 0, height: 21, opacity: 0.2 },
  line: { height: 3 },
});
