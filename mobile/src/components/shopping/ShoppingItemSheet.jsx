import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { UNIT_OPTIONS } from "@/components/ingredientForm/EntryFields";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { restoreInvalidValues } from "@/domain/entryValues";
import { formatAmount } from "@/domain/quantity";
import { buildEditedFields } from "@/domain/shoppingChanges";
import { useEntryForm } from "@/hooks/ingredientForm/useEntryForm";

/** Dismissing the sheet also saves valid edits, so that a stray tap outside it loses nothing. */
export function ShoppingItemSheet({ item, actions, onClose }) {
  // Edits are compared with this, so that they do not revert what another device changes meanwhile.
  const [initialItem] = useState(item);
  const initialValues = {
    name: initialItem.name,
    nameFormat: "literal",
    quantity: formatAmount(initialItem.quantity),
    unit: initialItem.unit,
    note: initialItem.note ?? "",
  };
  const { control, getValues, handleSubmit } = useEntryForm(initialValues).form;

  function saveValues(values) {
    const fields = buildEditedFields(initialItem, values);
    onClose();
    if (Object.keys(fields).length > 0) {
      actions.updateItem(item, fields);
    }
  }

  function removeItem() {
    onClose();
    actions.removeItems([item]);
  }

  return (
    <Sheet
      title={translate("shopping.editTitle")}
      leading={<FoodTile food={item} size={52} />}
      onClose={() => saveValues(restoreInvalidValues(getValues(), initialValues))}
    >
      <FormTextField control={control} name="name" label={translate("ingredientForm.name")} />
      <AmountStepper control={control} />
      <FormTextField control={control} name="note" label={translate("ingredientForm.note")} />
      <View style={styles.buttons}>
        <Button
          label={translate("shopping.actions.remove")}
          variant="dangerTonal"
          onPress={removeItem}
          style={styles.button}
        />
        <Button
          label={translate("common.save")}
          onPress={handleSubmit(saveValues)}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

function AmountStepper({ control }) {
  const quantity = useController({ control, name: "quantity" });
  const unit = useController({ control, name: "unit" });
  return (
    <>
      <QuantityStepper
        isLarge
        label={translate("ingredientForm.quantity")}
        value={quantity.field.value}
        unit={unit.field.value}
        error={quantity.fieldState.error?.message}
        onChange={quantity.field.onChange}
      />
      <Segments
        label={translate("ingredientForm.unit")}
        options={UNIT_OPTIONS}
        value={unit.field.value}
        onChange={unit.field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 10 },
  button: { flex: 1 },
});
