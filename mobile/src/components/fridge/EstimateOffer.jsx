import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { formatInlineDay } from "@/domain/dateText";

/** Proposes the estimates of `offers`, which is not empty, in place of printed dates. */
export function EstimateOffer({ offers, onAccept, onDismiss }) {
  const [{ ingredient, offeredFields }] = offers;
  const values = {
    count: offers.length,
    name: ingredient.name,
    day: formatInlineDay(offeredFields.dateValue, useToday()),
  };

  return (
    <Notice
      icon="approximately-equal"
      title={translate("fridge.estimateOffer.title", values)}
      message={translate("fridge.estimateOffer.message", values)}
    >
      <View style={styles.buttons}>
        <Button
          isSmall
          label={translate("fridge.estimateOffer.accept", values)}
          onPress={() => onAccept(offers)}
        />
        <TextButton label={translate("fridge.estimateOffer.dismiss", values)} onPress={onDismiss} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 16,
    rowGap: 6,
    marginTop: 8,
    marginBottom: 2,
  },
});
