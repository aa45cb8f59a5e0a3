import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";

/** A View whose `background` and 1 dp `border` are palette keys. */
export function Box({ background, border, style, ...props }) {
  return <View style={[useBoxStyle(background, border), style]} {...props} />;
}

export function useBoxStyle(background, border) {
  const colors = useColors();
  return [
    background && { backgroundColor: colors[background] },
    border && [styles.border, { borderColor: colors[border] }],
  ];
}

const styles = StyleSheet.create({
  border: { borderWidth: 1 },
});
