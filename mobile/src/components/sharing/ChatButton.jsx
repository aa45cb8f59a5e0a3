import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
import { CountBadge } from "@/components/themed/CountBadge";
import { translate } from "@/constants/i18n";

export function ChatButton({ request, ...props }) {
  const navigation = useNavigation();
  const label = translate("sharing.detail.openChat");
  return (
    <View>
      <Button
        label={label}
        aria-label={translate("common.withUnreadCount", { label, count: request.unreadCount })}
        icon="message-outline"
        onPress={() => navigation.navigate("Chat", { requestId: request.id }, { pop: true })}
        {...props}
      />
      <CountBadge count={request.unreadCount} style={styles.unreadCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  unreadCount: { position: "absolute", top: -6, right: -4 },
});
