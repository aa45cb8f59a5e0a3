export const PRESS_DURATION_MS = 100;
export const SELECTION_DURATION_MS = 160;
/** With reduced motion, a fade of this length replaces every movement. */
export const FADE_DURATION_MS = 120;
export const DOUBLE_TAP_INTERVAL_MS = 300;
