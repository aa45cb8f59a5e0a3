import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { FADE_DURATION_MS, SELECTION_DURATION_MS } from "@/constants/motion";

export const FADE_IN_KEYFRAMES = css.keyframes({ from: { opacity: 0 } });

/** Fades in when it mounts, also with reduced motion. */
export function FadeInView({ style, ...props }) {
  return <Animated.View style={[styles.fadeIn, style]} {...props} />;
}

/** Moves to each new `targetStyle`. With reduced motion, it fades in there instead. */
export function TransitionView({ targetStyle, durationMs, style, children }) {
  if (useReducedMotion()) {
    return (
      <FadeInView key={JSON.stringify(targetStyle)} style={[style, targetStyle]}>
        {children}
      </FadeInView>
    );
  }
  return (
    <Animated.View style={[style, buildTransition(targetStyle, durationMs)]}>
      {children}
    </Animated.View>
  );
}

/** Returns a style for an Animated component, whose properties move to those of `targetStyle`. */
export function buildTransition(targetStyle, durationMs = SELECTION_DURATION_MS) {
  return {
    ...targetStyle,
    transitionProperty: Object.keys(targetStyle),
    transitionDuration: durationMs,
  };
}

const styles = css.create({
  fadeIn: {
    animationName: FADE_IN_KEYFRAMES,
    animationDuration: FADE_DURATION_MS,
    animationFillMode: "backwards",
  },
});
