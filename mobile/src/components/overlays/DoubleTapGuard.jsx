import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/constants/motion";

/**
 * Covers its earlier siblings for a moment after it mounts. The second tap of a double tap then
 * cannot press a control that the first tap put under the finger.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
