import { useState } from "react";

import { DietEnum } from "@/api/enums";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { formatAllergens } from "@/domain/recipeText";
import { capitalizeText } from "@/domain/text";
import { useUpdateProfileMutation } from "@/hooks/queries/profile";
import { useProfileSetting } from "@/hooks/useProfileSetting";

import { AllergenSheet } from "./AllergenSheet";

export function DietSettings() {
  const [diet, setDiet] = useProfileSetting("diet");
  const profile = useProfile();
  // Not `useProfileSetting`: its snackbar would be hidden by the sheet, and this error must be seen.
  const allergenMutation = useUpdateProfileMutation();
  const { avoidedAllergens } = allergenMutation.isPending ? allergenMutation.variables : profile;
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      <RowCard>
        <ListRow
          icon="leaf"
          title={translate("recipes.diet.label")}
          value={getDietLabel(diet)}
          onPress={() => setOpenSheetName("diet")}
        />
        <ListRow
          icon="peanut-off-outline"
          title={translate("recipes.diet.allergens")}
          subtitle={capitalizeText(formatAllergens(avoidedAllergens))}
          value={avoidedAllergens.length === 0 && translate("recipes.diet.noAllergens")}
          onPress={() => setOpenSheetName("allergens")}
        />
      </RowCard>
      {openSheetName === null && <ErrorNotice error={allergenMutation.error} />}
      {openSheetName === "diet" && (
        <OptionSheet
          title={translate("recipes.diet.label")}
          options={DietEnum.map((value) => ({ value, label: getDietLabel(value) }))}
          value={diet}
          onChange={setDiet}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "allergens" && (
        <AllergenSheet
          avoidedAllergens={avoidedAllergens}
          error={allergenMutation.error}
          onChange={(allergens) => allergenMutation.mutate({ avoidedAllergens: allergens })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function getDietLabel(diet) {
  return translate(`recipes.diet.options.${diet}`);
}
