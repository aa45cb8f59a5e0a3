import { useNavigation } from "@react-navigation/native";

import { FoodRow } from "@/components/history/FoodRow";
import { OutcomeBadge } from "@/components/history/OutcomeBadge";
import { ExpiryBadge } from "@/components/ingredients/ExpiryBadge";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { getExpiryStatus } from "@/domain/expiry";
import { describeStock } from "@/domain/ingredientText";
import { useIngredient } from "@/hooks/sync/rows";

/** Shows what has become of `food`, and links to its detail screen or, once gone, to History. */
export function DigestFoodRow({ food, isCompact, onOpen }) {
  const navigation = useNavigation();
  const today = useToday();
  const { leadDays } = useProfile();
  const ingredient = useIngredient(food.id);

  function openScreen(name, params) {
    onOpen?.();
    navigation.navigate(name, params);
  }

  if (!ingredient) {
    // The server reports "active" until the phone's edit has synced.
    const hasOutcome = food.status !== "active";
    return (
      <FoodRow
        food={food}
        statusText={hasOutcome && translate(`history.outcomes.${food.status}`)}
        badge={hasOutcome && <OutcomeBadge status={food.status} tone="neutral" />}
        isCompact={isCompact}
        onPress={() => openScreen("History")}
      />
    );
  }
  const expiryStatus = getExpiryStatus(ingredient, today, leadDays);
  return (
    <FoodRow
      food={ingredient}
      details={!isCompact && describeStock(ingredient, today)}
      statusText={expiryStatus && translate(`expiry.status.${expiryStatus}`)}
      badge={<ExpiryBadge status={expiryStatus} />}
      isCompact={isCompact}
      onPress={() => openScreen("IngredientDetail", { ingredientId: ingredient.id })}
    />
  );
}
