import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { TransitionView } from "@/components/themed/Motion";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { joinDetails, translate } from "@/constants/i18n";

export function GroupHeader({ group, isCollapsed, onPress }) {
  const summary = joinDetails(
    translate("common.itemCount", { count: group.rows.length }),
    isCollapsed && group.collapsedSummary,
  );
  const chevronStyle = { transform: [{ rotate: isCollapsed ? "180deg" : "0deg" }] };

  return (
    <Touchable
      label={`${group.title}, ${summary}`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.header}
    >
      <Icon name={group.icon} color="primary" />
      <View style={styles.texts}>
        <Text variant="titleLarge">{group.title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {summary}
        </Text>
      </View>
      <TransitionView targetStyle={chevronStyle} durationMs={200}>
        <Icon name="chevron-up" size={24} />
      </TransitionView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
