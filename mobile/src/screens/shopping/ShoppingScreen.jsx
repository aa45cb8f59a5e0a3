import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { EmptyListState } from "@/components/lists/EmptyListState";
import { QuickEntryBar } from "@/components/shopping/QuickEntryBar";
import { ShoppingList } from "@/components/shopping/ShoppingList";
import { StateView } from "@/components/states/StateView";
import { translate } from "@/constants/i18n";
import { useShoppingItems } from "@/hooks/sync/rows";
import { useButlerLine } from "@/hooks/useButler";

export function ShoppingScreen() {
  const items = useShoppingItems();
  const emptyLine = useButlerLine("shopping.empty.line");

  return (
    <Screen header={<TabHeader title={translate("tabs.Shopping")} />}>
      <QuickEntryBar />
      {items.length > 0 ? (
        <ShoppingList items={items} />
      ) : (
        <EmptyListState>
          <StateView
            icon="basket-outline"
            title={translate("shopping.empty.title")}
            message={emptyLine}
          />
        </EmptyListState>
      )}
    </Screen>
  );
}
