import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { ExpiryBadge } from "@/components/ingredients/ExpiryBadge";
import { RowDetails } from "@/components/lists/RowDetails";
import { buildAccessibilityActions, SwipeRow } from "@/components/lists/SwipeRow";
import { CheckMark } from "@/components/themed/Checkbox";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { getExpiryStatus } from "@/domain/expiry";
import { describeStock } from "@/domain/ingredientText";
import { useIsPending } from "@/hooks/sync/rows";
import { useFontScale } from "@/hooks/useFontScale";

import { buildAction } from "./ingredientActions";

// What fits in two lines beside a badge.
const MAX_SHORT_NAME_LENGTH = 32;
const MIN_TEXT_WIDTH = 112;

/** The callbacks and `actions` must be stable, so that an edit re-renders only its own row. */
export const IngredientRow = memo(function IngredientRow({
  ingredient,
  actions,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}) {
  const today = useToday();
  const status = getExpiryStatus(ingredient, today, useProfile().leadDays);
  const isPending = useIsPending(ingredient.id);
  const stock = describeStock(ingredient, today);
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  const flexBasis = ingredient.name.length > MAX_SHORT_NAME_LENGTH ? "100%" : minTextWidth;
  const labelParts = [
    ingredient.name,
    stock,
    status && translate(`expiry.status.${status}`),
    isPending && translate("fridge.notSynced"),
  ];

  const select = buildAction("select", () => onToggle(ingredient.id));
  const usedUp = buildAction("usedUp", () => actions.setStatus([ingredient], "used"));
  const buyAgain = buildAction("buyAgain", () => actions.buyAgain([ingredient]));
  const discard = buildAction("discard", () => actions.setStatus([ingredient], "discarded"));

  return (
    <SwipeRow
      rowId={ingredient.id}
      leadingAction={usedUp}
      trailingActions={[buyAgain, { ...discard, isDestructive: true }]}
      isEnabled={!isSelecting}
    >
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelecting ? isSelected : undefined}
        label={labelParts.filter(Boolean).join(", ")}
        background={isSelected ? "primaryContainer" : undefined}
        onPress={isSelecting ? select.onPress : () => onOpen(ingredient.id)}
        onLongPress={select.onPress}
        style={styles.row}
        {...buildAccessibilityActions([usedUp, buyAgain, discard, select])}
      >
        <View style={styles.leading}>
          {isSelecting ? <CheckMark isChecked={isSelected} /> : <FoodTile food={ingredient} />}
        </View>
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis }]}>
            <Text variant="titleMedium" numberOfLines={2}>
              {ingredient.name}
            </Text>
            <RowDetails text={stock} isPending={isPending} />
          </View>
          <ExpiryBadge status={status} />
        </View>
      </Touchable>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  leading: { width: 40, alignItems: "center" },
  // The badge moves below the texts when it would leave them less than `flexBasis`.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
