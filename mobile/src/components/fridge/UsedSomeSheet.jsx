import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { Sheet } from "@/components/overlays/Sheet";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { Chip, ChipRow } from "@/components/themed/Chip";
import { ProgressBar } from "@/components/themed/ProgressBar";
import { Text } from "@/components/themed/Text";
import { joinDetails, translate } from "@/constants/i18n";
import { getFieldErrorMessage } from "@/domain/errorText";
import { getDefaultPortion, listPortions } from "@/domain/portions";
import { formatQuantity, parseQuantity, subtractQuantities } from "@/domain/quantity";

/** `onConfirm` gets the quantity that remains, which is "0" if everything was used. */
export function UsedSomeSheet({ ingredient, onConfirm, onClose }) {
  const [text, setText] = useState(() => getDefaultPortion(ingredient));
  const [error, setError] = useState(null);
  const { quantity: usedQuantity, errorCode } = parseQuantity(text);
  const remainder = subtractQuantities(ingredient.quantity, usedQuantity ?? "0");
  const stock = translate("fridge.usedSome.stock", {
    quantity: formatQuantity(ingredient.quantity, ingredient.unit),
    storage: translate(`ingredientForm.inStorage.${ingredient.storage}`),
  });

  function handleChange(nextText) {
    setText(nextText);
    setError(null);
  }

  function handleConfirm() {
    if (errorCode) {
      setError(getFieldErrorMessage(errorCode));
      return;
    }
    onClose();
    onConfirm(remainder);
  }

  return (
    <Sheet
      title={translate("fridge.usedSome.title")}
      subtitle={joinDetails(ingredient.name, stock)}
      leading={<FoodTile food={ingredient} size={52} />}
      onClose={onClose}
    >
      <QuantityStepper
        isLarge
        label={translate("fridge.usedSome.amount")}
        value={text}
        unit={ingredient.unit}
        max={ingredient.quantity}
        error={error}
        onChange={handleChange}
      />
      <ChipRow margin={20}>
        {listPortions(ingredient).map(({ name, quantity }) => (
          <Chip
            key={name}
            label={translate(`fridge.usedSome.portions.${name}`)}
            isSelected={quantity === usedQuantity}
            onPress={() => handleChange(quantity)}
          />
        ))}
      </ChipRow>
      <RemainderBar ingredient={ingredient} remainder={remainder} />
      <Button
        label={getConfirmLabel(usedQuantity, remainder, ingredient.unit)}
        icon="check"
        onPress={handleConfirm}
      />
    </Sheet>
  );
}

function RemainderBar({ ingredient: { quantity, unit }, remainder }) {
  const label = translate("fridge.usedSome.remainderLabel");
  return (
    <Box background="background" style={styles.remainder}>
      <View style={styles.remainderTexts}>
        <Text color="onSurfaceVariant">{label}</Text>
        <Text variant="labelLarge" aria-live="polite">
          {translate("fridge.usedSome.remainder", {
            remainder: formatQuantity(remainder, unit),
            total: formatQuantity(quantity, unit),
          })}
        </Text>
      </View>
      <ProgressBar label={label} progress={Number(remainder) / Number(quantity)} />
    </Box>
  );
}

function getConfirmLabel(usedQuantity, remainder, unit) {
  if (!usedQuantity) {
    return translate("fridge.usedSome.confirmUnknown");
  }
  return remainder === "0"
    ? translate("fridge.usedSome.confirmAll")
    : translate("fridge.usedSome.confirm", { quantity: formatQuantity(usedQuantity, unit) });
}

const styles = StyleSheet.create({
  remainder: { gap: 10, padding: 14, borderRadius: 16 },
  remainderTexts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
