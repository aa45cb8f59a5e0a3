import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import { FoodPicture } from "@/components/artwork/Artwork";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { foldText } from "@/domain/foodNames";
import { suggestIngredientsToShare } from "@/domain/listings";
import { getPictureName } from "@/domain/pictures";
import { useHouseholdListings } from "@/hooks/queries/sharing";
import { useIngredients } from "@/hooks/sync/rows";

/** Fills the form from the user's own food in one tap. */
export function IngredientShortcuts() {
  const navigation = useNavigation();
  const searchText = foldText(useWatch({ name: "title" }));
  const matches = useIngredients().filter(({ name }) => foldText(name).includes(searchText));
  const ingredients = suggestIngredientsToShare(matches, useHouseholdListings(), useToday());
  if (ingredients.length === 0) {
    return null;
  }
  return (
    <>
      <GroupLabel title={translate("sharing.form.shortcuts")} />
      <ChipRow>
        {ingredients.map((ingredient) => (
          <Chip
            key={ingredient.id}
            label={ingredient.name}
            leading={<FoodPicture name={getPictureName(ingredient)} size={20} />}
            onPress={() => navigation.setParams({ ingredientId: ingredient.id, draft: undefined })}
          />
        ))}
      </ChipRow>
    </>
  );
}
