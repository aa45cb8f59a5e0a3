import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { buildEntryIngredients } from "@/domain/entryIngredients";
import { isListKeptAsOne } from "@/domain/entryValues";
import { buildIngredientCreation } from "@/domain/ingredientChanges";
import { describeRows } from "@/domain/ingredientText";
import { useEntryContext } from "@/hooks/ingredientForm/useEntryContext";
import { useEntryForm } from "@/hooks/ingredientForm/useEntryForm";
import { useApplyWithUndo } from "@/hooks/sync/useApplyWithUndo";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";

import { EntryFormLayout } from "./EntryFormLayout";
import { EntryListFields } from "./EntryListFields";
import { NameField } from "./NameField";
import { SingleEntryFields } from "./SingleEntryFields";

/**
 * `draft` holds values that were restored after a restart. `onAddAnother` receives the values
 * that the next entry should start with, and gives them back as `carriedValues`.
 */
export function AddIngredientForm({ draft, carriedValues, onAddAnother }) {
  const navigation = useNavigation();
  const applyWithUndo = useApplyWithUndo();
  const context = useEntryContext();
  const { form, values, submitEntry } = useEntryForm({
    name: "",
    nameFormat: "list",
    ...carriedValues,
    ...draft,
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty || Boolean(draft));
  const ingredients = buildEntryIngredients(values, context);
  // The rows of a list replace the fields, unless that would hide an error.
  const showsList = ingredients.length > 1 && !errors.quantity && !errors.brand && !errors.note;

  async function saveIngredients(onSaved) {
    const changes = ingredients.map((fields) => buildIngredientCreation(fields));
    const message = translate("ingredientForm.added", { subject: describeRows(ingredients) });
    if (await applyWithUndo(changes, message)) {
      onSaved();
    }
  }

  function closeForm() {
    guard.allowLeaving();
    navigation.goBack();
  }

  const startNextEntry = () => onAddAnother({ purchasedOn: values.purchasedOn });
  const saveAndClose = () => submitEntry(() => saveIngredients(closeForm));
  const saveAndAddAnother = () => submitEntry(() => saveIngredients(startNextEntry));

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={translate("ingredientForm.saveAndAddAnother")}
        variant="tonal"
        onPress={saveAndAddAnother}
        style={styles.addAnotherButton}
      />
      <Button
        label={translate("common.save")}
        isLoading={isSubmitting}
        onPress={saveAndClose}
        style={styles.saveButton}
      />
    </View>
  );
  return (
    <EntryFormLayout
      title={translate("ingredientForm.addTitle")}
      form={form}
      guard={guard}
      footer={footer}
    >
      <NameField
        autoFocus={!draft}
        placeholder={translate("ingredientForm.nameExample")}
        onSubmit={saveAndClose}
      />
      {isListKeptAsOne(values) && (
        <TextButton
          label={translate("ingredientForm.splitIntoItems")}
          icon="format-list-bulleted"
          onPress={() => form.setValue("nameFormat", "list")}
          style={styles.splitButton}
        />
      )}
      {showsList ? (
        <EntryListFields ingredients={ingredients} />
      ) : (
        <SingleEntryFields ingredient={ingredients[0]} />
      )}
    </EntryFormLayout>
  );
}

const styles = StyleSheet.create({
  splitButton: { alignSelf: "flex-start", paddingHorizontal: 4 },
  buttons: { flexDirection: "row", gap: 10 },
  addAnotherButton: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
});
