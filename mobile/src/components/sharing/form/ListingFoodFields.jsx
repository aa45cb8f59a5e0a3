import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateKindEnum } from "@/api/enums";
import { CategoryField } from "@/components/ingredientForm/EntryFields";
import { FieldRow } from "@/components/ingredientForm/FieldRow";
import { DateField } from "@/components/inputs/DateField";
import { FieldError } from "@/components/inputs/FieldError";
import { FormField } from "@/components/inputs/FormField";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { FormTextField } from "@/components/inputs/TextField";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { Segments } from "@/components/themed/Segments";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { formatQuantity } from "@/domain/quantity";

/** How much of `ingredient` to share. */
export function SharedAmountField({ ingredient }) {
  const { quantity, unit } = ingredient;
  return (
    <View style={styles.amountRow}>
      <View style={styles.amountLabel}>
        <Text variant="titleMedium">{translate("sharing.fields.quantity")}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {translate("sharing.form.owned", { quantity: formatQuantity(quantity, unit) })}
        </Text>
      </View>
      <View style={styles.stepper}>
        <FormField
          name="quantity"
          component={QuantityStepper}
          label={translate("sharing.fields.quantity")}
          unit={unit}
          max={quantity}
        />
      </View>
    </View>
  );
}

/** What a listing without an ingredient needs in order to be checked and shown. */
export function EnteredFoodFields({ food }) {
  const { errors } = useFormState();
  return (
    <>
      <FieldRow>
        <FormTextField name="quantity" label={translate("sharing.fields.quantity")} />
        <FieldError message={errors.category?.message}>
          <CategoryField ingredient={food} />
        </FieldError>
      </FieldRow>
      <GroupLabel title={translate("sharing.form.dateKind")} />
      <FormField
        name="dateKind"
        component={Segments}
        value={food.dateKind}
        label={translate("sharing.form.dateKind")}
        options={DateKindEnum.map((value) => ({ value, label: translate(`dateKind.${value}`) }))}
      />
      {food.dateKind !== "none" && (
        <FormField
          name="dateValue"
          component={DateField}
          label={translate(`dateKind.${food.dateKind}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingLeft: 4,
  },
  amountLabel: { flexGrow: 1, flexBasis: 96 },
  stepper: { maxWidth: "100%" },
});
