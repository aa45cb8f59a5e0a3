import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { FADE_DURATION_MS } from "@/constants/motion";

const Stack = createNativeStackNavigator();

// Since iOS 26 the back swipe starts anywhere on the screen, also on a form or a map.
const MODAL_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false };
const REDUCED_MOTION_OPTIONS = { animation: "fade", animationDuration: FADE_DURATION_MS };

export const navigationRef = createNavigationContainerRef();

/**
 * A themed stack of `routes`: `{ [name]: { component, isModal?, getId? } }`. The first is the
 * initial route. Screens draw their own headers.
 */
export function RootStack({ routes, linking }) {
  const motionOptions = useReducedMotion() && REDUCED_MOTION_OPTIONS;
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, { component, isModal, getId }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getId}
            options={{ ...(isModal && MODAL_OPTIONS), ...motionOptions }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
