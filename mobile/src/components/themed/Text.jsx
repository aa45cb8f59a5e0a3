import { useEffect, useRef } from "react";
import { Text as NativeText, Platform } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from "@/constants/typography";
import { useServices } from "@/contexts/ServicesContext";
import { useColors } from "@/hooks/useColors";

/** `variant` is a key of TEXT_VARIANTS, `color` of the palette and `weight` of FONT_FAMILIES. */
export function Text({
  variant = "bodyMedium",
  color = "onSurface",
  weight,
  align = "left",
  style,
  ...props
}) {
  const colors = useColors();
  const BaseText = props["aria-live"] ? LiveText : NativeText;
  return (
    <BaseText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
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
