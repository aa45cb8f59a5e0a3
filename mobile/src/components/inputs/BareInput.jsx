import { StyleSheet, TextInput } from "react-native";

import { MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

/** A themed TextInput without a border, for building inputs. */
export function BareInput({ label, variant = "bodyLarge", style, ...props }) {
  const colors = useColors();
  // `lineHeight` is left out, because it misaligns single-line inputs on iOS.
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: "solid", outlineWidth: 0 },
});
