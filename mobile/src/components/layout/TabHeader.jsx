import { StyleSheet, View } from "react-native";

import { AlertsButton } from "@/components/alerts/AlertsButton";
import { ProfileButton } from "@/components/settings/ProfileButton";
import { Text } from "@/components/themed/Text";

export function TabHeader({ title }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headlineMedium" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <AlertsButton />
      <ProfileButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 20,
    paddingRight: 16,
  },
  title: { flex: 1 },
});
