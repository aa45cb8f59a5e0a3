import { StateView } from "@/components/states/StateView";
import { IconTile } from "@/components/themed/IconTile";
import { translate } from "@/constants/i18n";

export function SuspendedState() {
  return (
    <StateView
      illustration={<IconTile icon="account-lock-outline" tone="error" size={96} />}
      title={translate("sharing.suspended.title")}
      message={translate("sharing.suspended.message")}
    />
  );
}
