import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";

/** The buttons of a StateView that is empty because there is no food yet. */
export function AddFoodButtons() {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={translate("scan.scanMyFridge")}
        icon="camera"
        onPress={() => navigation.navigate("Scan")}
      />
      <Button
        label={translate("scan.addManually")}
        icon="plus"
        variant="text"
        onPress={() => navigation.navigate("IngredientForm")}
      />
    </>
  );
}
