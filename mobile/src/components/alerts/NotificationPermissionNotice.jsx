import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionNotice({ style }) {
  const { system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === "granted") {
    return null;
  }
  const isDenied = permission === "denied";

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={translate("alerts.permission.title")}
      message={translate(`alerts.permission.${permission}`)}
      style={style}
    >
      <TextButton
        label={translate(isDenied ? "common.openSettings" : "alerts.permission.allow")}
        icon={isDenied ? "open-in-new" : "bell-ring-outline"}
        color="onSurface"
        onPress={() => (isDenied ? system.openSettings() : requestPermission())}
      />
    </Notice>
  );
}
