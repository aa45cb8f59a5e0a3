import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { CoordinatePicker } from "@/components/sharing/CoordinatePicker";
import { PinPicker } from "@/components/sharing/PinPicker";
import { Button } from "@/components/themed/Button";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSetAreaMutation } from "@/hooks/queries/sharing";
import { useLocateArea } from "@/hooks/sharing/useLocateArea";

/** Sets the user's area or, given `pickupCell`, returns a new one to the listing form. */
export function SetAreaScreen({ navigation, route }) {
  const { pickupCell, isLocationOff } = route.params ?? {};
  const { maps, system } = useServices();
  const { homeCell } = useProfile();
  const setArea = useSetAreaMutation();
  // Each located position increments `revision`, which restarts the picker at that position.
  const [start, setStart] = useState({ areaCell: pickupCell ?? homeCell, revision: 0 });
  const [chosenCell, setChosenCell] = useState(start.areaCell);
  const locateArea = useLocateArea({
    onLocated(areaCell) {
      setStart({ areaCell, revision: start.revision + 1 });
      setChosenCell(areaCell);
      navigation.setParams({ isLocationOff: false });
    },
    onUnavailable: () => navigation.setParams({ isLocationOff: true }),
  });

  function saveArea() {
    if (pickupCell) {
      navigation.popTo("ListingForm", { areaCell: chosenCell }, { merge: true });
    } else {
      setArea.mutate(chosenCell, { onSuccess: () => navigation.goBack() });
    }
  }

  const footer = (
    <>
      <Explanation isLocationOff={isLocationOff} />
      <Button
        label={translate("sharing.area.confirm")}
        disabled={!chosenCell}
        isLoading={setArea.isPending}
        onPress={saveArea}
      />
      {isLocationOff && (
        <Button
          label={translate("common.openSettings")}
          icon="open-in-new"
          variant="text"
          isSmall
          onPress={() => system.openSettings()}
        />
      )}
    </>
  );
  const title = translate(pickupCell ? "sharing.form.area" : "sharing.area.title");
  const AreaPicker = maps.isMapAvailable ? PinPicker : CoordinatePicker;

  return (
    <Screen background="surface" header={<StackHeader isModal title={title} />} footer={footer}>
      <AreaPicker
        key={start.revision}
        areaCell={start.areaCell}
        locateArea={locateArea}
        onChange={setChosenCell}
      />
    </Screen>
  );
}

function Explanation({ isLocationOff }) {
  return (
    <View style={styles.explanation}>
      <ButlerAvatar pose="searching" size={52} />
      <View style={styles.texts}>
        <Text aria-live="polite" variant="titleLarge">
          {translate(isLocationOff ? "sharing.area.locationOff" : "sharing.area.question")}
        </Text>
        <Text color="onSurfaceVariant">{translate("sharing.area.privacy")}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: "row", gap: 12, paddingVertical: 6 },
  texts: { flex: 1 },
});
