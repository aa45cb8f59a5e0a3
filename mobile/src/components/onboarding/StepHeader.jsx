import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

const STEP_COUNT = 2;

export function StepHeader({ step }) {
  return (
    <View style={styles.header}>
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <Box
          key={index}
          background={index < step ? "brand" : "surfaceVariant"}
          style={styles.bar}
        />
      ))}
      <Text variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
        {translate("onboarding.progress", { step, stepCount: STEP_COUNT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 24,
  },
  bar: { flex: 1, height: 5, borderRadius: 3 },
  label: { marginLeft: 8 },
});
