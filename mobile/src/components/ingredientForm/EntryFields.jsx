// Each field shows the user's own value, or else that of `ingredient`: the row as it would be saved.
import { parseISO } from "date-fns/parseISO";
import { useController } from "react-hook-form";

import { CategoryEnum, StorageEnum, UnitEnum } from "@/api/enums";
import { FoodPicture } from "@/components/artwork/Artwork";
import { DateField } from "@/components/inputs/DateField";
import { SelectField } from "@/components/inputs/SelectField";
import { TextField } from "@/components/inputs/TextField";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { Segments } from "@/components/themed/Segments";
import { translate } from "@/constants/i18n";
import { STORAGE_ICONS } from "@/constants/icons";
import { useToday } from "@/contexts/TodayContext";
import { TEXT_LIMITS } from "@/domain/entryValues";
import { getPictureName } from "@/domain/pictures";
import { formatDecimal } from "@/domain/quantity";

import { FieldRow } from "./FieldRow";

const CATEGORY_OPTIONS = CategoryEnum.map((category) => ({
  value: category,
  label: translate(`category.${category}`),
  leading: <FoodPicture name={getPictureName({ category })} size={24} />,
}));
export const QUANTITY_UNIT_OPTIONS = UnitEnum.map((unit) => ({
  value: unit,
  label: translate(`unit.${unit}`),
}));
const STORAGE_OPTIONS = StorageEnum.map((storage) => ({
  value: storage,
  label: translate(`storage.${storage}`),
  icon: STORAGE_ICONS[storage],
}));

export function CategoryField({ ingredient }) {
  return <EntrySelectField name="category" options={CATEGORY_OPTIONS} ingredient={ingredient} />;
}

export function AmountFields({ ingredient }) {
  const amount = formatDecimal(ingredient.quantity);
  return (
    <FieldRow>
      <EntryTextField name="quantity" defaultText={amount} inputMode="decimal" selectTextOnFocus />
      <EntrySelectField name="unit" options={QUANTITY_UNIT_OPTIONS} ingredient={ingredient} />
    </FieldRow>
  );
}

/** Without `ingredient`, no storage is selected until the user chooses one. */
export function StorageField({ ingredient, label = translate("ingredientForm.storage") }) {
  const { field } = useController({ name: "storage" });
  return (
    <>
      <GroupLabel title={label} />
      <Segments
        label={label}
        options={STORAGE_OPTIONS}
        value={field.value ?? ingredient?.storage}
        onChange={field.onChange}
      />
    </>
  );
}

export function PurchaseDateField({ ingredient }) {
  const { field, fieldState } = useController({ name: "purchasedOn" });
  return (
    <DateField
      label={translate("ingredientForm.purchasedOn")}
      value={ingredient.purchasedOn}
      maximumDate={parseISO(useToday())}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function OptionalTextFields({ ingredient }) {
  return (
    <>
      <EntryTextField name="brand" defaultText={ingredient.brand} autoCapitalize="words" />
      <EntryTextField
        name="note"
        defaultText={ingredient.note}
        multiline
        characterLimit={ingredient.note ? TEXT_LIMITS.note : undefined}
      />
    </>
  );
}

function EntrySelectField({ name, options, ingredient }) {
  const { field } = useController({ name });
  return (
    <SelectField
      label={translate(`ingredientForm.${name}`)}
      options={options}
      value={ingredient[name]}
      onChange={field.onChange}
    />
  );
}

function EntryTextField({ name, defaultText, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      label={translate(`ingredientForm.${name}`)}
      value={value ?? defaultText ?? ""}
      error={error?.message}
      onChangeText={onChange}
      {...props}
    />
  );
}
