import { useEffect } from "react";
import { Keyboard, Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";

import { BACKDROP_COLOR } from "@/constants/colors";
import { translate } from "@/constants/i18n";

/**
 * The modal layer of sheets and dialogs; it is open while mounted. iOS presents one sibling modal
 * at a time, so an overlay that opens above another must be rendered as its child.
 */
export function Overlay({ label, avoidsKeyboard = true, onClose, style, children }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  /** A press that is meant to hide the keyboard must not discard the typed text. */
  function handleBackdropPress() {
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={translate("common.close")}
          onPress={handleBackdropPress}
          // Without this, VoiceOver taps the centre of the backdrop, where a dialog has its buttons.
          onAccessibilityTap={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          enabled={avoidsKeyboard}
          pointerEvents="box-none"
          style={styles.layer}
        >
          <View
            onAccessibilityEscape={onClose}
            pointerEvents="box-none"
            style={[styles.layer, style]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: BACKDROP_COLOR },
  layer: { flex: 1 },
});
