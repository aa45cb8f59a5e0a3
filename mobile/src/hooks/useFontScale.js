import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/typography";

/** The factor by which Text grows. The system's own factor reaches 3.6 on iOS. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
