import { ScrollView, StyleSheet, View } from "react-native";

import { ButlerScene } from "@/components/artwork/ButlerScene";
import { IconTile } from "@/components/themed/IconTile";
import { Text } from "@/components/themed/Text";

/** An empty, error or unavailable state that fills its parent. `children` are its buttons. */
export function StateView({
  pose,
  icon,
  hasButler = true,
  illustration = hasButler ? (
    <ButlerScene pose={pose} icon={icon} />
  ) : (
    <IconTile icon={icon} size={96} />
  ),
  title,
  message,
  children,
}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      <Text role="heading" variant="headlineSmall" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingVertical: 12,
  },
  title: { maxWidth: 320, marginTop: 16 },
  message: { maxWidth: 320, marginTop: 8 },
  actions: { width: "100%", maxWidth: 264, gap: 4, marginTop: 20 },
});
