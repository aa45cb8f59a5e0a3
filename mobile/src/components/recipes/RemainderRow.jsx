import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { FieldError } from "@/components/inputs/FieldError";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { getFieldErrorMessage } from "@/domain/errorText";
import { describeDate, markIfEstimated } from "@/domain/ingredientText";
import { formatQuantity } from "@/domain/quantity";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsWindowNarrow } from "@/hooks/useIsWindowNarrow";

const MIN_TEXT_WIDTH = 96;

/** Edits what is left of one pack. `row` is an entry of `useCookingForm().rows`. */
export function RemainderRow({ row, onChangeText }) {
  const hasTile = !useIsWindowNarrow();
  const fontScale = useFontScale();
  const today = useToday();
  const { pack, hasOtherPacks, text, quantity, errorCode } = row;
  // A no-break space keeps the unit with its number on a narrow screen.
  const amount = formatQuantity(pack.quantity, pack.unit).replace(" ", "\u00a0");

  return (
    <FieldError message={errorCode && getFieldErrorMessage(errorCode)}>
      <View style={styles.row}>
        {hasTile && <FoodTile food={pack} />}
        <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="titleMedium" numberOfLines={3}>
            {pack.name}
          </Text>
          {quantity === "0" ? (
            <Text variant="bodySmall" color="onSurfaceVariant">
              <Text variant="bodySmall" weight="bold" color="success">
                {translate("recipes.cooked.usedUp")}
              </Text>
              {translate("recipes.cooked.usedUpAmount", { amount })}
            </Text>
          ) : (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {translate("recipes.cooked.previousAmount", { amount })}
            </Text>
          )}
          {hasOtherPacks && pack.dateValue !== null && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {markIfEstimated(describeDate(pack, today), pack)}
            </Text>
          )}
        </View>
        <QuantityStepper
          label={translate("recipes.cooked.remainder", { name: pack.name })}
          value={text}
          unit={pack.unit}
          max={pack.quantity}
          isZeroAllowed
          onChange={onChangeText}
        />
      </View>
    </FieldError>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 10,
    rowGap: 4,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
