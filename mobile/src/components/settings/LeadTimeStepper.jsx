import { StyleSheet } from "react-native";

import { StepControl } from "@/components/inputs/StepControl";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

const MAX_LEAD_DAYS = 7;

export function LeadTimeStepper({ leadDays, onChange }) {
  return (
    <StepControl
      label={translate("leadTime.label")}
      canDecrease={leadDays > 0}
      canIncrease={leadDays < MAX_LEAD_DAYS}
      onStep={(direction) => onChange(leadDays + direction)}
    >
      <Text
        aria-live="polite"
        variant="titleMedium"
        weight="bold"
        align="center"
        style={styles.value}
      >
        {translate("leadTime.days", { count: leadDays })}
      </Text>
    </StepControl>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 62 },
});
