import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { TONES } from "@/constants/colors";
import { joinDetails, translate } from "@/constants/i18n";
import { formatTime } from "@/domain/dateText";

const RECEIVED_COLORS = {
  foreground: "onSurface",
  background: "surface",
  border: "outlineVariant",
};

export function MessageBubble({ message, isOwn, isGroupEnd, onRetry, onDiscard }) {
  const isFailed = message.status === "failed";
  const ownColors = isFailed ? TONES.error : TONES.accent;
  const { foreground, ...boxColors } = isOwn ? ownColors : RECEIVED_COLORS;
  const labelKey = isOwn ? "chat.ownMessage" : "chat.receivedMessage";

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <Box {...boxColors} style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
        <Text
          selectable
          aria-label={translate(labelKey, { body: message.body })}
          variant="bodyLarge"
          color={foreground}
        >
          {message.body}
        </Text>
      </Box>
      {isFailed && <FailureActions onRetry={onRetry} onDiscard={onDiscard} />}
      {!isFailed && isGroupEnd && (
        <Text variant="labelMedium" weight="medium" color="onSurfaceVariant" style={styles.caption}>
          {describeDelivery(message, isOwn)}
        </Text>
      )}
    </View>
  );
}

function describeDelivery({ status, createdAt }, isOwn) {
  if (status === "sending") {
    return translate("chat.sending");
  }
  return joinDetails(formatTime(createdAt), isOwn && translate("chat.sent"));
}

function FailureActions({ onRetry, onDiscard }) {
  return (
    <View style={styles.failure}>
      <View style={styles.failureLabel}>
        <Icon name="alert-circle" size={16} color="error" />
        <Text variant="labelMedium" color="error">
          {translate("chat.failed")}
        </Text>
      </View>
      <TextButton label={translate("chat.discard")} color="onSurfaceVariant" onPress={onDiscard} />
      {onRetry && <TextButton label={translate("chat.retry")} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: 4, paddingBottom: 4 },
  ownRow: { alignItems: "flex-end" },
  bubble: { maxWidth: "80%", paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20 },
  ownBubble: { borderBottomRightRadius: 6 },
  receivedBubble: { borderBottomLeftRadius: 6 },
  caption: { paddingHorizontal: 4, paddingBottom: 6 },
  failure: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 20,
    paddingRight: 4,
  },
  failureLabel: { flexDirection: "row", alignItems: "center", gap: 4 },
});
