import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { UnitEnum } from "@/api/enums";
import { FoodTile } from "@/components/artwork/FoodTile";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { formatAmount } from "@/domain/quantity";
import { buildEditedFields } from "@/domain/shoppingChanges";
import { useEntryForm } from "@/hooks/ingredientForm/useEntryForm";

/** Dismissing the sheet also saves valid edits, so that a stray tap outside it loses nothing. */
export function ShoppingItemSheet({ item, actions, onClose }) {
  // Edits are compared with this, so that they do not revert what another device changes meanwhile.
  const [initialItem] = useState(item);
  const { form } = useEntryForm({
    name: item.name,
    nameFormat: "literal",
    quantity: formatAmount(item.quantity),
    unit: item.unit,
    note: item.note ?? "",
  });
  const { control, handleSubmit } = form;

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
      onClose={handleSubmit(saveValues, onClose)}
    >
      <FormTextField control={control} name="name" label={translate("ingredientForm.name")} />
      <AmountFields control={control} />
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

function AmountFields({ control }) {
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
        options={UnitEnum.map((value) => ({ value, label: translate(`unit.${value}`) }))}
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
