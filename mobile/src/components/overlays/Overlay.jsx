import { useEffect } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";

import { FadeInView } from "@/components/themed/Motion";
import { MaxFontScaleContext } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { StackedModal } from "./StackedModal";

/** The modal layer and backdrop of sheets and dialogs; it is open while mounted. */
export function Overlay({ label, avoidsKeyboard = true, onClose, style, children }) {
  const colors = useColors();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  /** A press that is meant to hide the keyboard must not close the overlay. */
  function handleBackdropPress() {
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <StackedModal label={label} onClose={onClose}>
      <FadeInView style={[styles.layer, { backgroundColor: colors.backdrop }]}>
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
            // A flattened view would not receive VoiceOver's escape gesture.
            collapsable={false}
            onAccessibilityEscape={onClose}
            pointerEvents="box-none"
            style={[styles.layer, style]}
          >
            <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
          </View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </FadeInView>
    </StackedModal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
