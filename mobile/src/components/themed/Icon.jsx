import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColors } from "@/hooks/useColors";

/** A decorative Material Community icon. `color` is a palette key. */
export function Icon({ name, size = 22, color = "onSurfaceVariant" }) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
