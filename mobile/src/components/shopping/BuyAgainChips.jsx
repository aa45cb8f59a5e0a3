import { useMemo } from "react";

import { FoodPicture } from "@/components/artwork/Artwork";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { getPictureName } from "@/domain/pictures";
import { buildRepeatEntry } from "@/domain/shoppingChanges";
import { suggestRepeatPurchases } from "@/domain/shoppingList";
import { useAddToShoppingList } from "@/hooks/shopping/useAddToShoppingList";
import { useIngredients, useShoppingItems } from "@/hooks/sync/rows";
import { useFinishedIngredients } from "@/hooks/sync/useFinishedIngredients";

export function BuyAgainChips() {
  const finishedIngredients = useFinishedIngredients();
  const ingredients = useIngredients();
  const items = useShoppingItems();
  const addToShoppingList = useAddToShoppingList();
  const suggestions = useMemo(
    () => suggestRepeatPurchases(finishedIngredients, [...ingredients, ...items]),
    [finishedIngredients, ingredients, items],
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {translate("fridge.actions.buyAgain")}
      </Text>
      {suggestions.map((food) => (
        <Chip
          key={`${food.foodId}:${food.name}`}
          label={food.name}
          aria-label={translate("shopping.buyAgainLabel", { name: food.name })}
          leading={<FoodPicture name={getPictureName(food)} size={20} />}
          trailing={<Icon name="plus" size={18} color="primary" />}
          onPress={() => addToShoppingList([buildRepeatEntry(food)])}
        />
      ))}
    </ChipRow>
  );
}
