import { useNavigation } from "@react-navigation/native";

import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useSetAreaMutation } from "@/hooks/queries/sharing";
import { useLocateArea } from "@/hooks/sharing/useLocateArea";

/** Explains the location permission before the system asks for it. */
export function AreaPrompt() {
  const navigation = useNavigation();
  const setArea = useSetAreaMutation();
  const locateArea = useLocateArea({
    onLocated: setArea.mutate,
    onUnavailable: () => navigation.navigate("SetArea", { isLocationOff: true }),
  });

  return (
    <StateView
      pose="searching"
      icon="map-marker-radius-outline"
      title={translate("sharing.area.promptTitle")}
      message={translate("sharing.area.privacy")}
    >
      <Button
        label={translate("sharing.area.useLocation")}
        icon="crosshairs-gps"
        isLoading={locateArea.isPending || setArea.isPending}
        onPress={() => locateArea.mutate()}
      />
      <Button
        label={translate("sharing.area.setManually")}
        variant="text"
        onPress={() => navigation.navigate("SetArea")}
      />
    </StateView>
  );
}
