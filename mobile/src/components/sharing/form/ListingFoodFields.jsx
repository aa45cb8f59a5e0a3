import { StyleSheet, View } from "react-native";

import { CategoryEnum, DateKindEnum } from "@/api/enums";
import { DateField } from "@/components/inputs/DateField";
import { QuantityStepper } from "@/components/inputs/QuantityStepper";
import { SelectField } from "@/components/inputs/SelectField";
import { FormTextField } from "@/components/inputs/TextField";
import { Segments } from "@/components/themed/Segments";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { formatQuantity } from "@/domain/quantity";

import { FormField } from "./FormField";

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
  return (
    <>
      <View style={styles.row}>
        <FormTextField name="quantity" label={translate("sharing.fields.quantity")} style={styles.column} />
        <FormField
          name="category"
          component={SelectField}
          label={translate("sharing.fields.category")}
          options={buildOptions("category", CategoryEnum)}
          value={food.category}
          style={styles.column}
        />
      </View>
      <FormField
        name="dateKind"
        component={Segments}
        label={translate("sharing.form.dateKind")}
        options={buildOptions("dateKind", DateKindEnum)}
      />
      {food.dateKind !== "none" && (
        <FormField name="dateValue" component={DateField} label={translate(`dateKind.${food.dateKind}`)} />
      )}
    </>
  );
}

function buildOptions(scope, values) {
  return values.map((value) => ({ value, label: translate(`${scope}.${value}`) }));
}

const styles = StyleSheet.create({
  amountRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8, paddingLeft: 4 },
  amountLabel: { flexGrow: 1, flexBasis: 96 },
  stepper: { maxWidth: "100%" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  column: { flexGrow: 1, flexBasis: 150 },
});
