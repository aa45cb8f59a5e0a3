import { StyleSheet } from "react-native";

import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

export function Quote({ text }) {
  if (!text) {
    return null;
  }
  return (
    <Box background="background" style={styles.quote}>
      <Text variant="bodySmall">{translate("moderation.quote", { text })}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  quote: { padding: 12, borderRadius: 12 },
});
