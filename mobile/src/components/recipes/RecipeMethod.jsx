import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { LARGE_FONT_SCALE } from "@/constants/typography";

export function RecipeMethod({ steps }) {
  return (
    <>
      <SectionTitle title={translate("recipes.detail.method")} />
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <Box background="primaryContainer" style={styles.number}>
            <Text
              variant="labelLarge"
              weight="bold"
              color="primary"
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {index + 1}
            </Text>
          </Box>
          <Text variant="bodyLarge" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: 12, paddingHorizontal: 4 },
  number: {
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, marginTop: 2 },
});
