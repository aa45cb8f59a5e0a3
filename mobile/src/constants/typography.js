export const FONT_FAMILIES = {
  regular: "Figtree_400Regular",
  medium: "Figtree_500Medium",
  semiBold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
  extraBold: "Figtree_800ExtraBold",
};

/** Above this font scale, layouts give text more room. */
export const LARGE_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;
/** Headings stop growing at this size, so they scale less than body text, as on iOS and Android. */
export const MAX_FONT_SIZE = 38;

// The family selects the weight: with `fontWeight`, Android would use the system font instead.
function buildVariant(fontSize, lineHeight, weight, letterSpacing = 0) {
  const fontFamily = FONT_FAMILIES[weight];
  return { fontFamily, fontWeight: "normal", fontSize, lineHeight, letterSpacing };
}

export const TEXT_VARIANTS = {
  displaySmall: buildVariant(34, 38, "extraBold", -0.7),
  headlineMedium: buildVariant(28, 34, "extraBold", -0.5),
  headlineSmall: buildVariant(22, 28, "bold", -0.3),
  titleLarge: buildVariant(18, 24, "bold"),
  titleMedium: buildVariant(16, 21, "semiBold"),
  bodyLarge: buildVariant(16, 23, "regular"),
  bodyMedium: buildVariant(14, 20, "regular"),
  bodySmall: buildVariant(13, 18, "medium"),
  labelLarge: buildVariant(14, 20, "semiBold"),
  labelMedium: buildVariant(12, 16, "bold"),
};
