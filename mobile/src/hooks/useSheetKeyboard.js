import { useEffect, useRef, useState } from "react";
import { TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

// A sheet ignores scrolling until it has stopped moving.
const SHEET_SETTLE_MS = 450;
// Also shows the error or the character count below an input.
const INPUT_MARGIN = 40;

/**
 * Returns the `keyboardHeight` by which a sheet pads its content. If the sheet is too tall to rise
 * by as much, it scrolls the focused input clear of the keyboard.
 */
export function useSheetKeyboard({ scrollViewRef, contentRef }) {
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardWillShow", ({ height }) => setKeyboardHeight(height)),
      KeyboardEvents.addListener("keyboardWillHide", () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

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
  }, [keyboardHeight, scrollViewRef, contentRef]);

  return {
    keyboardHeight,
    handleViewportLayout(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
    },
  };
}
