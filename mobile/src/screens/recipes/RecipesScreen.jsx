import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { translate } from "@/constants/i18n";

export function RecipesScreen() {
  return <Screen header={<TabHeader title={translate("tabs.Recipes")} />} />;
}
