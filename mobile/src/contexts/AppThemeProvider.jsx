import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";

import { PALETTES } from "@/constants/colors";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useAppearanceStore } from "@/hooks/store/useAppearanceStore";

import { useServices } from "./ServicesContext";

function buildTheme(baseTheme, palette) {
  // Paper's default elevation colours are tinted lilac.
  const elevation = Object.fromEntries(
    Object.keys(baseTheme.colors.elevation).map((level) => [level, palette.surface]),
  );
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...palette, elevation },
    fonts: configureFonts({ config: TEXT_VARIANTS }),
  };
}

const LIGHT_THEME = buildTheme(MD3LightTheme, PALETTES.light);
const DARK_THEME = buildTheme(MD3DarkTheme, PALETTES.dark);

export function AppThemeProvider({ children }) {
  const { system } = useServices();
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    system.applyAppearance({ appearance, backgroundColor: theme.colors.background });
  }, [system, appearance, theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
