import { useNavigation } from "@react-navigation/native";

import { FloatingButton } from "@/components/layout/FloatingButton";
import { translate } from "@/constants/i18n";
import { useIsOnline } from "@/hooks/useIsOnline";

export function AddFoodFloatingButtons() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <FloatingButton
        variant="iconOnly"
        label={translate("scan.addManually")}
        icon="plus"
        onPress={() => navigation.navigate("IngredientForm")}
      />
      <FloatingButton
        variant="stacked"
        label={translate("fridge.scan")}
        icon={isOnline ? "camera" : "camera-off-outline"}
        disabled={!isOnline}
        onPress={() => navigation.navigate("Scan")}
      />
    </>
  );
}
