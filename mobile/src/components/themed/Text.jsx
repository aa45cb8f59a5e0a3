import { Text as PaperText } from "react-native-paper";

import { FONT_FAMILIES } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

/** `variant` is a key of TEXT_VARIANTS, `color` of the palette and `weight` of FONT_FAMILIES. */
export function Text({
  variant = "bodyMedium",
  color = "onSurface",
  weight,
  align,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={2}
      // React Native maps `aria-live` only on a View.
      accessibilityLiveRegion={props["aria-live"]}
      style={[
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
