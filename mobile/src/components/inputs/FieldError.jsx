import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/themed/Icon";
import { FadeInView } from "@/components/themed/Motion";
import { Text } from "@/components/themed/Text";
import { useErrorFeedback } from "@/hooks/useErrorFeedback";

const SHAKE_OFFSETS = [-6, 6, -3, 0];

/** Wraps an input: shakes it when `message` appears, and shows the message below it. */
export function FieldError({ message, style, children }) {
  useErrorFeedback(message);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (message) {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 60 }))),
      );
    }
  }, [message, offset]);

  return (
    <View style={style}>
      <Animated.View style={shakeStyle}>{children}</Animated.View>
      {Boolean(message) && (
        <FadeInView role="alert" style={styles.row}>
          <Icon name="alert-circle" size={18} color="error" />
          <Text variant="bodySmall" weight="semiBold" color="error" style={styles.message}>
            {message}
          </Text>
        </FadeInView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, marginTop: 8, paddingHorizontal: 2 },
  message: { flex: 1 },
});
