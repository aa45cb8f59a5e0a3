import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Butler } from "@/components/artwork/Butler";
import { Box } from "@/components/themed/Box";
import { useFeedbackMessage } from "@/contexts/FeedbackContext";

const WIDTH = 146;
const RISE_DISTANCE = 6;

/** The summary card's artwork. At each success message, the butler turns happy and rises once. */
export function ButlerOnDisc({ pose, scale }) {
  const message = useFeedbackMessage();
  const offset = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    if (message?.isSuccess) {
      offset.set(withSequence(withTiming(-RISE_DISTANCE), withTiming(0)));
    }
  }, [message, offset]);

  return (
    <View style={{ width: WIDTH * scale }}>
      <View style={[styles.artwork, { transform: [{ scale }] }]}>
        <Box background="summaryRing" style={styles.ring}>
          <Box background="summaryDisc" style={styles.disc} />
        </Box>
        <Animated.View style={[styles.butler, riseStyle]}>
          <Butler pose={message?.isSuccess ? "happy" : pose} size={118} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: WIDTH,
    height: 100,
    transformOrigin: "right bottom",
  },
  ring: { position: "absolute", top: -12, width: 168, padding: 16, borderRadius: 999 },
  disc: { height: 136, borderRadius: 999 },
  butler: { position: "absolute", top: 2, left: 22 },
});
