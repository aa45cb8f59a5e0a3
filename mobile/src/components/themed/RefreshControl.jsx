import { RefreshControl as NativeRefreshControl } from "react-native";

import { useColors } from "@/hooks/useColors";

/** A wrapper must forward all props: on Android, ScrollView passes itself as `children`. */
export function RefreshControl(props) {
  const colors = useColors();
  return (
    <NativeRefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
