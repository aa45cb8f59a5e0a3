import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { IconTile } from "@/components/themed/IconTile";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

import { Overlay } from "./Overlay";

/** Asks before an irreversible action; it is open while mounted. `error` is that action's failure. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = translate("common.cancel"),
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onCancel,
}) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Overlay label={title} onClose={onCancel} style={[styles.layer, safeAreaStyle]}>
      <Box background="surface" border="outlineVariant" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Box style={styles.icon}>
            <IconTile icon={icon} size={64} tone={isDestructive ? "error" : "primary"} />
          </Box>
          <Text role="heading" variant="headlineSmall" align="center">
            {title}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant" align="center" style={styles.message}>
            {message}
          </Text>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "filled"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="neutral" disabled={isLoading} onPress={onCancel} />
        </ScrollView>
      </Box>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: "center", justifyContent: "center", padding: 16 },
  dialog: { width: "100%", maxWidth: 342, flexShrink: 1, borderRadius: 28, overflow: "hidden" },
  content: { gap: 8, padding: 22 },
  icon: { alignItems: "center", marginBottom: 8 },
  message: { marginBottom: 10 },
});
