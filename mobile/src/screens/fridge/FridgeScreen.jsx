import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { translate } from "@/constants/i18n";

export function FridgeScreen() {
  return <Screen header={<TabHeader title={translate("tabs.Fridge")} />} />;
}
