import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { GroupedList } from "@/components/lists/GroupedList";
import { DoubleTapGuard } from "@/components/overlays/DoubleTapGuard";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import {
  buildHomeStock,
  describeHomeStock,
  listItemsToBuy,
  sortShoppingItems,
} from "@/domain/shoppingList";
import { useShoppingActions } from "@/hooks/shopping/useShoppingActions";
import { useIngredients } from "@/hooks/sync/rows";
import { useKeySet } from "@/hooks/useKeySet";

import { BasketButtons } from "./BasketButtons";
import { ShoppingItemSheet } from "./ShoppingItemSheet";
import { ShoppingRow } from "./ShoppingRow";

export function ShoppingList({ items }) {
  const today = useToday();
  const ingredients = useIngredients();
  const actions = useShoppingActions();
  const collapsedGroups = useKeySet();
  // A snapshot, so that a change from another device neither closes the sheet nor gets reverted.
  const [editedItem, setEditedItem] = useState(null);
  const homeStock = useMemo(() => buildHomeStock(ingredients, today), [ingredients, today]);
  const groups = useMemo(() => buildGroups(items, actions), [items, actions]);

  return (
    <>
      <GroupedList
        groups={groups}
        collapsedGroups={collapsedGroups}
        dividerInset={50}
        header={<SyncNotices style={styles.notices} />}
        renderRow={(item) => (
          <ShoppingRow
            item={item}
            homeStockText={describeHomeStock(item, homeStock)}
            actions={actions}
            onEdit={setEditedItem}
          />
        )}
      />
      <DoubleTapGuard key={items.filter(({ checked }) => checked).length} />
      {editedItem && (
        <ShoppingItemSheet
          item={editedItem}
          actions={actions}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}

function buildGroups(items, actions) {
  const checkedItems = sortShoppingItems(items.filter(({ checked }) => checked));
  return [
    {
      key: "toBuy",
      title: translate("shopping.toBuy"),
      icon: "format-list-checks",
      rows: sortShoppingItems(listItemsToBuy(items)),
    },
    {
      key: "basket",
      title: translate("shopping.basket"),
      icon: "basket-check-outline",
      rows: checkedItems,
      footer: <BasketButtons items={checkedItems} onClear={actions.removeItems} />,
    },
  ].filter(({ rows }) => rows.length > 0);
}

const styles = StyleSheet.create({
  notices: { paddingBottom: 10 },
});
