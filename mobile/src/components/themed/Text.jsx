import { createContext, useContext, useEffect, useRef } from "react";
import { Text as NativeText, PixelRatio, Platform } from "react-native";

import {
  FONT_FAMILIES,
  LARGE_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  TEXT_VARIANTS,
} from "@/constants/typography";
import { useServices } from "@/contexts/ServicesContext";
import { useColors } from "@/hooks/useColors";

/** Limits the growth of all Text in a region that cannot scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** `variant` is a key of TEXT_VARIANTS, `color` of the palette and `weight` of FONT_FAMILIES. */
export function Text({
  variant = "bodyMedium",
  color = "onSurface",
  weight,
  align = "left",
  numberOfLines,
  style,
  ...props
}) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const font = TEXT_VARIANTS[variant];
  const needsMoreLines = numberOfLines > 1 && PixelRatio.getFontScale() > LARGE_FONT_SCALE;
  const BaseText = props["aria-live"] ? LiveText : NativeText;
  return (
    <BaseText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE / font.fontSize)}
      numberOfLines={needsMoreLines ? numberOfLines * 2 : numberOfLines}
      style={[
        font,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  );
}

/** React Native maps `aria-live` only on a View, and iOS has no live regions at all. */
function LiveText(props) {
  const { screenReader } = useServices();
  const text = String(props.children);
  const announcedTextRef = useRef(text);

  useEffect(() => {
    if (Platform.OS === "ios" && text !== announcedTextRef.current) {
      announcedTextRef.current = text;
      screenReader.announceText(text);
    }
  }, [text, screenReader]);

  return <NativeText accessibilityLiveRegion={props["aria-live"]} {...props} />;
}
