import { FoodTile } from "@/components/artwork/FoodTile";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { RowCard } from "@/components/themed/Card";
import { FactRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { STORAGE_ICONS } from "@/constants/icons";
import { useToday } from "@/contexts/TodayContext";
import { formatDay, formatDayAndTime } from "@/domain/dateText";
import { describePastItem } from "@/domain/history";
import { buildIngredientChange } from "@/domain/ingredientChanges";
import { markIfEstimated } from "@/domain/ingredientText";
import { useIngredientActions } from "@/hooks/fridge/useIngredientActions";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";

import { OUTCOME_APPEARANCES } from "./OutcomeBadge";

export function HistoryItemSheet({ item, onClose }) {
  const today = useToday();
  const applyWithUndo = useApplyWithUndo();
  const actions = useIngredientActions();

  function putBack() {
    // Undo restores only the fields of the change, so it lists `recipeTitle`.
    const fields = { status: "active", recipeTitle: null };
    // The phone holds only active rows, so the change carries the row that it applies to.
    const change = { ...buildIngredientChange(item, fields), baseRow: item };
    applyWithUndo([change], translate("history.putBackDone", { name: item.name }));
    onClose();
  }

  function buyAgain() {
    actions.buyAgain([item]);
    onClose();
  }

  return (
    <Sheet
      title={item.name}
      subtitle={describePastItem(item)}
      leading={<FoodTile food={item} size={52} />}
      onClose={onClose}
    >
      <RowCard dividerInset={46}>
        <FactRow
          icon={OUTCOME_APPEARANCES[item.status].icon}
          label={translate(`history.outcomes.${item.status}`)}
          value={formatDayAndTime(item.statusChangedAt, today)}
        />
        {item.dateValue && (
          <FactRow
            icon="calendar-outline"
            label={translate(`dateKind.${item.dateKind}`)}
            value={markIfEstimated(formatDay(item.dateValue, today), item)}
          />
        )}
        <FactRow
          icon="basket-outline"
          label={translate("history.bought")}
          value={formatDay(item.purchasedOn, today)}
        />
      </RowCard>
      <Button
        label={translate("history.putBack")}
        icon={STORAGE_ICONS[item.storage]}
        onPress={putBack}
      />
      <Button
        label={translate("history.buyAgain")}
        icon="basket-plus-outline"
        variant="tonal"
        onPress={buyAgain}
      />
    </Sheet>
  );
}
