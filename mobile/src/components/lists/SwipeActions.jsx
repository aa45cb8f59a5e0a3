import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { PRESS_DURATION_MS } from "@/constants/motion";
import { LARGE_FONT_SCALE } from "@/constants/typography";

export const SWIPE_THRESHOLD = 96;
export const LEADING_ACTION_WIDTH = 112;
export const TRAILING_ACTION_WIDTH = 78;

/** The label behind a row that is swiped right. It is not a button: releasing the row runs it. */
export function LeadingAction({ action, translation }) {
  const { width } = useWindowDimensions();
  return (
    <Box background="success" style={[styles.leadingAction, { width }]}>
      <ActionLabel
        action={action}
        variant="labelLarge"
        color="onSuccess"
        translation={translation}
      />
    </Box>
  );
}

export function TrailingAction({ action, translation, onPress }) {
  return (
    <Box background={action.isDestructive ? "error" : "primary"}>
      <Touchable label={action.label} onPress={onPress} style={styles.trailingAction}>
        <ActionLabel
          action={action}
          variant="labelMedium"
          color={action.isDestructive ? "onError" : "onPrimary"}
          translation={translation}
        />
      </Touchable>
    </Box>
  );
}

function ActionLabel({ action, variant, color, translation }) {
  const iconStyle = useAnimatedStyle(() => {
    const scale = Math.abs(translation.get()) > SWIPE_THRESHOLD ? 1.15 : 1;
    return { transform: [{ scale: withTiming(scale, { duration: PRESS_DURATION_MS }) }] };
  });

  return (
    <>
      <Animated.View style={iconStyle}>
        <Icon name={action.icon} size={20} color={color} />
      </Animated.View>
      <Text variant={variant} weight="bold" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {action.label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  leadingAction: { flexDirection: "row", alignItems: "center", gap: 6, paddingLeft: 16 },
  trailingAction: {
    flex: 1,
    width: TRAILING_ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
});
