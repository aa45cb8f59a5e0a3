import { useState } from "react";

import { DietEnum } from "@/api/enums";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { capitalizeText, formatAllergens } from "@/domain/recipeText";
import { useProfileSetting } from "@/hooks/useProfileSetting";

import { AllergenSheet } from "./AllergenSheet";

export function DietSettings() {
  const [diet, setDiet] = useProfileSetting("diet");
  const { avoidedAllergens } = useProfile();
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
      {openSheetName === "diet" && (
        <OptionSheet
          title={translate("recipes.diet.label")}
          options={DietEnum.map((value) => ({ value, label: getDietLabel(value) }))}
          value={diet}
          onChange={setDiet}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "allergens" && <AllergenSheet onClose={closeSheet} />}
    </>
  );
}

function getDietLabel(diet) {
  return translate(`recipes.diet.options.${diet}`);
}
