import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// A sheet ignores scrolling until it has stopped moving.
const SHEET_SETTLE_MS = 450;
// Also shows the error or the character count below an input.
const INPUT_MARGIN = 40;

/**
 * The content of a sheet, padded by the keyboard's height. If the sheet is too tall to rise by as
 * much, it scrolls the focused input clear of the keyboard.
 */
export function SheetScrollView({ contentStyle, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + 16;

  useEffect(() => {
    function revealFocusedInput() {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (x, y, width, height) => {
        const offset = y + height + INPUT_MARGIN + keyboardHeight - viewportHeightRef.current;
        if (offset > 0) {
          scrollViewRef.current.scrollTo({ y: offset });
        }
      });
    }

    if (keyboardHeight > 0) {
      const timeoutId = setTimeout(revealFocusedInput, SHEET_SETTLE_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [keyboardHeight]);

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} style={[contentStyle, { paddingBottom }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

/** Unlike `useKeyboardState`, this returns 0 as soon as the keyboard starts to hide. */
function useKeyboardHeight() {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardWillShow", ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener("keyboardWillHide", () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardHeight;
}
