import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Box } from "@/components/themed/Box";
import { useServices } from "@/contexts/ServicesContext";
import { clearSwipedRow, setSwipedRow, useIsRowSwiped } from "@/hooks/store/useSwipedRowStore";

import {
  LEADING_ACTION_WIDTH,
  LeadingAction,
  SWIPE_THRESHOLD,
  TRAILING_ACTION_WIDTH,
  TrailingAction,
} from "./SwipeActions";

/**
 * A swipe right runs `leadingAction`; a swipe left reveals `trailingActions`. An action is
 * `{ label, icon, onPress, isDestructive? }`, and is mounted only while its row is swiped.
 */
export function SwipeRow({ rowId, leadingAction, trailingActions, isEnabled = true, children }) {
  const swipeableRef = useRef(null);
  const isSwiped = useIsRowSwiped(rowId) && isEnabled;
  const contentOffset = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: contentOffset.get() }],
  }));

  // The cleanup also runs when FlashList recycles this component for another row.
  useLayoutEffect(() => {
    if (!isSwiped) {
      return;
    }
    const swipeable = swipeableRef.current;
    return () => {
      // `reset` is instant, but only `close` releases the gesture that intercepts taps.
      swipeable.reset();
      swipeable.close();
      contentOffset.set(0);
      clearSwipedRow(rowId);
    };
  }, [isSwiped, rowId, contentOffset]);

  function runAction(action) {
    action.onPress();
    swipeableRef.current.close();
  }

  function renderLeadingAction(progress, translation) {
    return (
      <View style={[styles.actions, { width: LEADING_ACTION_WIDTH }]}>
        {isSwiped && <SwipeEffects translation={translation} contentOffset={contentOffset} />}
        {isSwiped && <LeadingAction action={leadingAction} translation={translation} />}
      </View>
    );
  }

  function renderTrailingActions(progress, translation) {
    return (
      <View style={[styles.actions, { width: trailingActions.length * TRAILING_ACTION_WIDTH }]}>
        {isSwiped && <Box background="primary" style={styles.cornerFill} />}
        {isSwiped &&
          trailingActions.map((action) => (
            <TrailingAction
              key={action.label}
              action={action}
              translation={translation}
              onPress={() => runAction(action)}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      leftThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      renderLeftActions={renderLeadingAction}
      renderRightActions={renderTrailingActions}
      onSwipeableOpenStartDrag={() => setSwipedRow(rowId)}
      onSwipeableWillOpen={(direction) => {
        if (direction === SwipeDirection.RIGHT) {
          runAction(leadingAction);
        }
      }}
      onSwipeableClose={() => clearSwipedRow(rowId)}
    >
      <Box background="surface" style={[styles.content, isSwiped && styles.swipedContent]}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </Box>
    </Swipeable>
  );
}

/** Returns the props that offer a row's swipe `actions` to a screen reader. */
export function buildAccessibilityActions(actions) {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName).onPress(),
  };
}

/** Signals the threshold, and holds the content still in a left swipe, so the name stays visible. */
function SwipeEffects({ translation, contentOffset }) {
  const { signalImpact } = useServices().haptics;
  useAnimatedReaction(
    () => translation.get(),
    (offset, previousOffset) => {
      contentOffset.set(Math.max(0, -offset));
      if (Math.abs(offset) > SWIPE_THRESHOLD && Math.abs(previousOffset) <= SWIPE_THRESHOLD) {
        scheduleOnRN(signalImpact);
      }
    },
  );
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  content: { overflow: "hidden" },
  swipedContent: { borderRadius: 14 },
  cornerFill: { position: "absolute", left: -14, width: 14, height: "100%" },
});
