import { StyleSheet } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";

export function ButlerNote({ pose, message, style }) {
  return (
    <Box background="primaryContainer" style={[styles.note, style]}>
      <ButlerAvatar pose={pose} size={42} background="surface" />
      <Text color="onPrimaryContainer" weight="medium" style={styles.message}>
        {message}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 10, padding: 10, borderRadius: 16 },
  message: { flex: 1 },
});
