import { StyleSheet } from "react-native";

import { StepControl } from "@/components/inputs/StepControl";
import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";

const MAX_PORTION_COUNT = 12;

/** A labelled row that steps a number of portions. */
export function PortionStepper({ label, icon, count, minCount, onChange, background }) {
  return (
    <Box background={background} style={styles.row}>
      <Icon name={icon} />
      <Text variant="labelLarge" style={styles.label}>
        {label}
      </Text>
      <StepControl
        label={label}
        canDecrease={count > minCount}
        canIncrease={count < MAX_PORTION_COUNT}
        onStep={(direction) => onChange(count + direction)}
      >
        <Text aria-live="polite" variant="titleMedium" align="center" style={styles.count}>
          {count}
        </Text>
      </StepControl>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: 16,
  },
  label: { flex: 1 },
  count: { minWidth: 32 },
});
