import { useState } from "react";
import { Animated, Pressable } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { PRESS_DURATION_MS } from "@/constants/motion";

import { useBoxStyle } from "./Box";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a Box with a role, an accessible `label` and press feedback. */
export function Touchable({ role = "button", label, background, border, style, ...props }) {
  const boxStyle = useBoxStyle(background, border);
  const pressedScale = useReducedMotion() ? 1 : 0.97;
  const [progress] = useState(() => new Animated.Value(0));
  const [feedbackStyle] = useState(() => ({
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.8] }),
    transform: [
      { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedScale] }) },
    ],
  }));

  function animatePress(toValue) {
    Animated.timing(progress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      {...props}
      onPressIn={() => animatePress(1)}
      onPressOut={(event) => {
        animatePress(0);
        props.onPressOut?.(event);
      }}
      style={[boxStyle, style, feedbackStyle]}
    />
  );
}
