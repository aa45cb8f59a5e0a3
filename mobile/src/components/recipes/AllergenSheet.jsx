import xor from "lodash/xor";
import { StyleSheet, View } from "react-native";

import { AllergenEnum } from "@/api/enums";
import { Sheet } from "@/components/overlays/Sheet";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Button } from "@/components/themed/Button";
import { CheckMark } from "@/components/themed/Checkbox";
import { Notice } from "@/components/themed/Notice";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { capitalizeText } from "@/domain/text";

export function AllergenSheet({ avoidedAllergens, error, onChange, onClose }) {
  return (
    <Sheet title={translate("recipes.diet.allergens")} onClose={onClose}>
      <Notice tone="warning" icon="alert-outline" message={translate("recipes.diet.disclaimer")} />
      <ErrorNotice error={error} />
      <View style={styles.grid}>
        {AllergenEnum.map((allergen) => (
          <AllergenOption
            key={allergen}
            label={capitalizeText(translate(`recipes.allergen.${allergen}`))}
            isChecked={avoidedAllergens.includes(allergen)}
            onPress={() => onChange(xor(avoidedAllergens, [allergen]))}
          />
        ))}
      </View>
      <Button label={translate("common.done")} onPress={onClose} />
    </Sheet>
  );
}

function AllergenOption({ label, isChecked, onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.option}
    >
      <CheckMark isChecked={isChecked} />
      <Text variant="bodyLarge" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  option: { minWidth: "50%", minHeight: 48, flexDirection: "row", alignItems: "center", gap: 10 },
});
