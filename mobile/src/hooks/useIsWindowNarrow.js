import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** In a narrow window, a crowded row leaves out its picture. */
export function useIsWindowNarrow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
