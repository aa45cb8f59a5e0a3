import BottomSheet from "@gorhom/bottom-sheet";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";

import { Overlay } from "./Overlay";
import { SheetScrollView } from "./SheetScrollView";
import { DiscardChangesDialog } from "./UnsavedChangesDialog";

const SPRING = { damping: 24, stiffness: 260, mass: 1, overshootClamping: true };

/**
 * A bottom sheet that fits its content, scrolls if it must, and is open while mounted. While
 * `hasChanges` is true, every way of dismissing it asks before it calls `onClose`.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  trailing,
  footer,
  hasChanges,
  onOpen,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const sheetRef = useRef(null);
  const requestClose = () => (hasChanges ? setIsConfirming(true) : onClose());

  function keepEditing() {
    setIsConfirming(false);
    // A drag has already moved the sheet off the screen.
    sheetRef.current.expand();
  }

  return (
    // BottomSheet does not move up when its container becomes shorter than its content.
    <Overlay label={title} avoidsKeyboard={false} onClose={requestClose}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        animationConfigs={SPRING}
        topInset={insets.top + 12}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(index) => index === 0 && onOpen?.()}
        onClose={requestClose}
      >
        <SheetScrollView footer={footer}>
          <View style={styles.header}>
            {leading}
            <View style={styles.titles}>
              <Text role="heading" variant="headlineSmall">
                {title}
              </Text>
              {Boolean(subtitle) && <Text color="onSurfaceVariant">{subtitle}</Text>}
            </View>
            {trailing}
          </View>
          {children}
        </SheetScrollView>
      </BottomSheet>
      {isConfirming && <DiscardChangesDialog onConfirm={() => onClose()} onCancel={keepEditing} />}
    </Overlay>
  );
}

function SheetBackground({ style }) {
  return <Box background="surface" style={[style, styles.background]} />;
}

function SheetHandle() {
  return <Box background="outline" style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: 2,
    opacity: 0.5,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 6 },
  titles: { flex: 1 },
});
