import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";

export function ChatButton({ request, ...props }) {
  const navigation = useNavigation();
  const label = translate("sharing.detail.openChat");
  return (
    <Button
      label={translate("common.withUnreadCount", { label, count: request.unreadCount })}
      icon={request.unreadCount > 0 ? "message-badge-outline" : "message-outline"}
      onPress={() => navigation.navigate("Chat", { requestId: request.id }, { pop: true })}
      {...props}
    />
  );
}
