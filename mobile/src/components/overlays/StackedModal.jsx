import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext, useEffect, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal } from "react-native-paper";

const SetNestedModalContext = createContext(null);

/**
 * A transparent modal that may have one other among its `children`. The two share one native Modal,
 * because iOS does not dismiss a view controller that is still presenting another.
 */
export function StackedModal(props) {
  const isNested = useContext(SetNestedModalContext) !== null;
  return isNested ? <NestedModal {...props} /> : <RootModal {...props} />;
}

function RootModal({ label, onClose, children }) {
  const isScreenFocused = useIsFocused();
  const [nestedModal, setNestedModal] = useState(null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A native Modal would otherwise cover the screen that a link or a notification opens.
      visible={isScreenFocused}
      aria-label={label}
      onRequestClose={nestedModal?.onClose ?? onClose}
    >
      <GestureHandlerRootView>
        <Portal.Host>
          <View aria-hidden={nestedModal !== null} collapsable={false} style={styles.layer}>
            <SetNestedModalContext value={setNestedModal}>{children}</SetNestedModalContext>
          </View>
        </Portal.Host>
      </GestureHandlerRootView>
    </Modal>
  );
}

function NestedModal({ label, onClose, children }) {
  const setNestedModal = useContext(SetNestedModalContext);

  useEffect(() => {
    setNestedModal({ onClose });
    return () => setNestedModal(null);
  }, [setNestedModal, onClose]);

  return (
    <Portal>
      <View role="dialog" aria-label={label} style={styles.layer}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
