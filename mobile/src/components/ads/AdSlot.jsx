import { StyleSheet, View } from "react-native";

import { RemotePhoto } from "@/components/artwork/RemotePhoto";
import { Box } from "@/components/themed/Box";
import { Divider } from "@/components/themed/Divider";
import { IconTile } from "@/components/themed/IconTile";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { LARGE_FONT_SCALE } from "@/constants/typography";

/** The layout of a banner above the tab bar. */
export function AdSlot({ title, text, photoKey }) {
  return (
    <>
      <Divider />
      <View style={styles.slot}>
        <View>
          <IconTile icon="storefront-outline" tone="neutral" size={38} />
          {photoKey && <RemotePhoto photoKey={photoKey} style={styles.photo} />}
        </View>
        <View style={styles.texts}>
          <Text
            variant="bodySmall"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {title}
          </Text>
          {Boolean(text) && (
            <Text
              variant="labelMedium"
              weight="medium"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {text}
            </Text>
          )}
        </View>
        <Box border="outline" style={styles.mark}>
          <Text variant="labelMedium" color="onSurfaceVariant">
            {translate("ads.mark")}
          </Text>
        </Box>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 24,
  },
  photo: { position: "absolute", inset: 0, borderRadius: 12 },
  texts: { flex: 1 },
  mark: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 7 },
});
