import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { ExpiryBadge } from "@/components/ingredients/ExpiryBadge";
import { FoodSummary } from "@/components/lists/FoodSummary";
import { RowDetails } from "@/components/lists/RowDetails";
import { buildAccessibilityActions, SwipeRow } from "@/components/lists/SwipeRow";
import { CheckMark } from "@/components/themed/Checkbox";
import { Touchable } from "@/components/themed/Touchable";
import { joinDetails, translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { getExpiryStatus } from "@/domain/expiry";
import { describeStock } from "@/domain/ingredientText";
import { useIsPending } from "@/hooks/sync/rows";

import { buildAction } from "./ingredientActions";

/** The callbacks and `actions` must be stable, so that an edit re-renders only its own row. */
export const IngredientRow = memo(function IngredientRow({
  ingredient,
  listingState,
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
  const highlight = joinDetails(
    listingState && translate(`fridge.listingStates.${listingState}`),
    isPending && translate("fridge.notSynced"),
  );
  const labelParts = [
    ingredient.name,
    stock,
    status && translate(`expiry.status.${status}`),
    highlight,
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
        <FoodSummary
          name={ingredient.name}
          details={<RowDetails text={stock} highlight={highlight} />}
          badge={<ExpiryBadge status={status} />}
        />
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
});
