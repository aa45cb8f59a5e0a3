import { createContext, useContext, useState } from "react";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { FADE_DURATION_MS } from "@/constants/motion";

const MOVE_DURATION_MS = 220;
// An animation restarts only when its keyframes change, so consecutive moves alternate.
const FADE_KEYFRAMES = [0, 0.01].map((opacity) => css.keyframes({ from: { opacity } }));

/** The `data` of the list, because FlashList passes a cell only its index. */
export const ListEntriesContext = createContext([]);

/**
 * A FlashList cell that slides when entries above it are added or removed. A layout animation
 * would also slide a recycled cell across the screen, so this one compares entry keys.
 */
export function AnimatedCell({ index, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  const moveCount = useMoveCount(useContext(ListEntriesContext)[index]?.key, index);
  const motionStyle = isMotionReduced
    ? { animationName: FADE_KEYFRAMES[moveCount % 2], animationDuration: FADE_DURATION_MS }
    : { transitionDuration: MOVE_DURATION_MS };

  return <Animated.View style={[style, styles.cell, moveCount > 0 && motionStyle]} {...props} />;
}

/** Returns how often `index` has changed since the cell was recycled for `entryKey`. */
function useMoveCount(entryKey, index) {
  const [position, setPosition] = useState({ entryKey, index, moveCount: 0 });
  if (position.entryKey !== entryKey) {
    setPosition({ entryKey, index, moveCount: 0 });
  } else if (position.index !== index) {
    setPosition({ entryKey, index, moveCount: position.moveCount + 1 });
  }
  return position.moveCount;
}

const styles = css.create({
  cell: { transitionProperty: "top", transitionDuration: 0 },
});
