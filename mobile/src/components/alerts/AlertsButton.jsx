import { useNavigation } from "@react-navigation/native";

import { IconButton } from "@/components/themed/IconButton";
import { translate } from "@/constants/i18n";
import { useUnreadAlertCount } from "@/hooks/queries/alerts";

export function AlertsButton() {
  const navigation = useNavigation();
  const count = useUnreadAlertCount();
  return (
    <IconButton
      label={translate("common.withUnreadCount", { label: translate("alerts.title"), count })}
      icon="bell-outline"
      isOutlined
      badgeCount={count}
      onPress={() => navigation.navigate("Alerts")}
    />
  );
}
