import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/themed/IconButton";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";

/** `isModal` shows a close button instead of a back arrow. */
export function StackHeader({ title, isModal, trailing, onBack }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton isModal={isModal} onPress={onBack} />
      </View>
      {title && (
        <Text role="heading" variant="titleLarge" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailingSide]}>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

export function BackButton({ isModal, onPress, ...props }) {
  const navigation = useNavigation();
  return (
    <IconButton
      label={translate(isModal ? "common.close" : "common.back")}
      icon={isModal ? "close" : "arrow-left"}
      onPress={onPress ?? (() => navigation.goBack())}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
  },
  side: { flex: 1, minWidth: 44 },
  title: { flexShrink: 1 },
  trailingSide: { alignItems: "flex-end" },
  trailing: { marginRight: 10 },
});
