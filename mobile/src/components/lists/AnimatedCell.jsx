import { createContext, useContext, useState } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";

const MOVE_DURATION_MS = 220;

/** The `data` of the list, because FlashList passes a cell only its index. */
export const ListEntriesContext = createContext([]);

/**
 * A FlashList cell that slides when entries above it are added or removed. A layout animation
 * would also slide a recycled cell across the screen, so this one compares entry keys.
 */
export function AnimatedCell({ index, style, ...props }) {
  const entryKey = useContext(ListEntriesContext)[index]?.key;
  const isMotionReduced = useReducedMotion();
  const [position, setPosition] = useState({ entryKey, index, hasMoved: false });
  if (position.entryKey !== entryKey || position.index !== index) {
    setPosition({ entryKey, index, hasMoved: position.entryKey === entryKey });
  }

  const transitionDuration = position.hasMoved && !isMotionReduced ? MOVE_DURATION_MS : 0;
  return (
    <Animated.View style={[style, { transitionProperty: "top", transitionDuration }]} {...props} />
  );
}
