import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { buildIngredientChange } from "@/domain/ingredientChanges";
import { applyEdits, getChangedFields } from "@/domain/ingredientEdits";
import { useEntryForm } from "@/hooks/ingredientForm/useEntryForm";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";

import { EntryFormLayout } from "./EntryFormLayout";
import { NameField } from "./NameField";
import { SingleEntryFields } from "./SingleEntryFields";

/** `draft` holds values that were restored after a restart. */
export function EditIngredientForm({ storedIngredient, draft }) {
  const navigation = useNavigation();
  const applyWithUndo = useApplyWithUndo();
  const { form, values, submitEntry } = useEntryForm({ nameFormat: "literal", ...draft });
  const { ingredient, offeredDate } = applyEdits(storedIngredient, values, useToday());
  const fields = getChangedFields(storedIngredient, ingredient);
  const hasChanges = Object.keys(fields).length > 0;
  const guard = useUnsavedChangesGuard(hasChanges);

  async function saveEdits() {
    const change = buildIngredientChange(ingredient, fields);
    const message = translate("ingredientForm.updated", { subject: ingredient.name });
    if (!hasChanges || (await applyWithUndo([change], message))) {
      guard.allowLeaving();
      navigation.goBack();
    }
  }

  const footer = (
    <Button
      label={translate("common.save")}
      isLoading={form.formState.isSubmitting}
      onPress={() => submitEntry(saveEdits)}
    />
  );
  return (
    <EntryFormLayout
      title={translate("ingredientForm.editTitle")}
      form={form}
      guard={guard}
      footer={footer}
    >
      <NameField storedName={storedIngredient.name} onSubmit={() => submitEntry(saveEdits)} />
      <SingleEntryFields ingredient={ingredient} offeredDate={offeredDate} />
    </EntryFormLayout>
  );
}
