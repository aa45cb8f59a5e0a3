import isEmpty from "lodash/isEmpty";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { QUANTITY_UNIT_OPTIONS } from "@/components/ingredientForm/EntryFields";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { FormTextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { validateEntry } from "@/domain/entryValues";
import { formatDecimal } from "@/domain/quantity";
import { buildEditedFields } from "@/domain/shoppingChanges";
import { useEntryForm } from "@/hooks/ingredientForm/useEntryForm";

/** Dismissing the sheet saves valid edits, and asks before it discards invalid ones. */
export function ShoppingItemSheet({ item, actions, onClose }) {
  const { form, values, submitEntry } = useEntryForm({
    name: item.name,
    nameFormat: "literal",
    quantity: formatDecimal(item.quantity),
    unit: item.unit,
    note: item.note ?? "",
  });
  const { control } = form;
  const isValid = isEmpty(validateEntry(values));

  function saveValues() {
    const fields = buildEditedFields(item, values);
    onClose();
    if (!isEmpty(fields)) {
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
      hasChanges={!isValid}
      onClose={isValid ? saveValues : onClose}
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
          onPress={() => submitEntry(saveValues)}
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
        options={QUANTITY_UNIT_OPTIONS}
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
