import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";

// A sheet ignores scrolling until it has stopped moving.
const SHEET_SETTLE_MS = 450;
// Also shows the error or the character count below an input.
const INPUT_MARGIN = 24;

/**
 * The content and the fixed `footer` of a sheet, padded by the keyboard's height. If the sheet is
 * too tall to rise by as much, it scrolls the focused input clear of the keyboard and the footer.
 */
export function SheetScrollView({ footer, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const keyboardHeight = useKeyboardHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + 16;
  const coveredHeight = footerHeight + bottomInset;

  useEffect(() => {
    function revealFocusedInput() {
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (x, y, width, height) => {
        const offset = y + height + INPUT_MARGIN + coveredHeight - viewportHeightRef.current;
        if (offset > 0) {
          scrollViewRef.current.scrollTo({ y: offset });
        }
      });
    }

    if (keyboardHeight > 0) {
      const timeoutId = setTimeout(revealFocusedInput, SHEET_SETTLE_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [keyboardHeight, coveredHeight]);

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
      >
        <View ref={contentRef} style={[styles.content, { paddingBottom: coveredHeight }]}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        // The footer lies over the content's padding, because only the content sizes the sheet.
        <Box background="surface" style={{ marginTop: -coveredHeight, paddingBottom: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </Box>
      )}
    </>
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

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 6 },
  footer: { gap: 12, paddingHorizontal: 20, paddingTop: 12 },
});
