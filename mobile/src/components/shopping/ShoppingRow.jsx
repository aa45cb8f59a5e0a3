import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { RowDetails } from "@/components/lists/RowDetails";
import { buildAccessibilityActions, SwipeRow } from "@/components/lists/SwipeRow";
import { CheckMark } from "@/components/themed/Checkbox";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { joinDetails, translate } from "@/constants/i18n";
import { LARGE_FONT_SCALE } from "@/constants/typography";
import { formatQuantity } from "@/domain/quantity";
import { useMemberName } from "@/hooks/queries/household";
import { useIsPending } from "@/hooks/sync/rows";
import { useFontScale } from "@/hooks/useFontScale";

export const ShoppingRow = memo(function ShoppingRow({ item, homeStockText, actions, onEdit }) {
  const { id, name, checked } = item;
  const pendingText = useIsPending(id) && translate("fridge.notSynced");
  const ownerName = useMemberName(item.ownerId);
  const hasLargeText = useFontScale() > LARGE_FONT_SCALE;
  const quantity = formatQuantity(item.quantity, item.unit);
  const details = checked
    ? ""
    : joinDetails(
        item.note,
        homeStockText,
        ownerName && translate("shopping.addedBy", { name: ownerName }),
      );

  const toggle = {
    label: translate(checked ? "shopping.actions.uncheck" : "shopping.actions.check"),
    icon: checked ? "undo" : "check",
    onPress: () => actions.toggleItem(item),
  };
  const trailingActions = [
    {
      label: translate("shopping.actions.edit"),
      icon: "pencil-outline",
      onPress: () => onEdit(item),
    },
    {
      label: translate("shopping.actions.remove"),
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => actions.removeItems([item]),
    },
  ];

  return (
    <SwipeRow rowId={id} leadingAction={toggle} trailingActions={trailingActions}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={checked}
          label={[name, quantity, details, pendingText].filter(Boolean).join(", ")}
          onPress={toggle.onPress}
          onLongPress={() => onEdit(item)}
          style={styles.checkbox}
          {...buildAccessibilityActions(trailingActions)}
        >
          <CheckMark isRound isChecked={checked} />
          {!hasLargeText && <FoodTile food={item} />}
          <View style={styles.texts}>
            <Text
              variant="titleMedium"
              color={checked ? "onSurfaceVariant" : "onSurface"}
              style={checked && styles.checkedName}
            >
              {name}
            </Text>
            <RowDetails text={details} highlight={pendingText} />
          </View>
        </Touchable>
        <Touchable
          label={translate("shopping.editLabel", { name, quantity })}
          onPress={() => onEdit(item)}
          style={styles.quantity}
        >
          <Text variant="labelLarge" color="primary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {quantity}
          </Text>
        </Touchable>
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row" },
  checkbox: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  checkedName: { textDecorationLine: "line-through" },
  quantity: {
    minWidth: 56,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingLeft: 8,
    paddingRight: 14,
  },
});
