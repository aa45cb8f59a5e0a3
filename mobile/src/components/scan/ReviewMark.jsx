import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/themed/Badge";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

const MARK_APPEARANCES = {
  sure: { icon: "check-decagram", tone: "success" },
  unsure: { icon: "help-circle", tone: "warning" },
  inStock: { icon: "fridge", tone: "primary" },
  pastDate: { icon: "calendar-alert", tone: "error" },
  added: { icon: "plus-circle", tone: "primary" },
};

export function ReviewMark({ mark }) {
  const { icon, tone } = MARK_APPEARANCES[mark];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={15} color={tone} />
      <Text variant="labelMedium" color={tone} maxFontSizeMultiplier={1.4}>
        {translate(`scanReview.marks.${mark}`)}
      </Text>
    </View>
  );
}

export function ReviewBadge({ mark }) {
  return <Badge label={translate(`scanReview.marks.${mark}`)} {...MARK_APPEARANCES[mark]} />;
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 4,
    marginTop: 2,
  },
});
