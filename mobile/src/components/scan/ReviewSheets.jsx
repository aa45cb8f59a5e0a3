import isEmpty from "lodash/isEmpty";
import { FormProvider } from "react-hook-form";

import { FoodTile } from "@/components/artwork/FoodTile";
import { IngredientFields } from "@/components/ingredientForm/IngredientFields";
import { NameField } from "@/components/ingredientForm/NameField";
import { Sheet } from "@/components/overlays/Sheet";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { validateEntry } from "@/domain/entryValues";
import { useEntryForm } from "@/hooks/ingredientForm/useEntryForm";

import { ReviewBadge } from "./ReviewMark";

const SHEET_MARGIN = 20;

/** `review` is the result of `useScanReview`. Dismissing the sheet keeps valid corrections too. */
export function EditRowSheet({ review, row, onClose }) {
  const { form, values } = useEntryForm(row.values);
  const ingredient = review.buildIngredient({ ...row, values });
  const isValid = isEmpty(validateEntry(values, useToday()));

  function finishEditing(isChecked) {
    review.editRow(row.id, form.getValues(), isChecked);
    onClose();
  }

  const keepRow = form.handleSubmit(() => finishEditing(true));
  return (
    <Sheet
      title={translate("scanReview.editTitle")}
      leading={<FoodTile food={ingredient} photoKey={row.cropKey} size={52} />}
      trailing={<ReviewBadge mark={row.mark} />}
      onOpen={() => values.name === "" && form.setFocus("name")}
      hasChanges={form.formState.isDirty && !isValid}
      footer={<Button label={translate("scanReview.keep")} icon="check" onPress={keepRow} />}
      onClose={() => (isValid ? finishEditing(row.isChecked) : onClose())}
    >
      <FormProvider {...form}>
        <NameField margin={SHEET_MARGIN} onSubmit={keepRow} />
        <IngredientFields ingredient={ingredient} margin={SHEET_MARGIN} />
      </FormProvider>
    </Sheet>
  );
}

/** `onClose` receives the text that was not added, to pass as `initialText` next time. */
export function AddRowSheet({ review, initialText, onClose }) {
  const { form } = useEntryForm({ name: initialText, nameFormat: "list" });
  const addRows = form.handleSubmit((values) => {
    review.addRows(values);
    onClose("");
  });

  return (
    <Sheet
      title={translate("scanReview.addTitle")}
      subtitle={translate("scanReview.addHint")}
      onOpen={() => form.setFocus("name")}
      onClose={() => onClose(form.getValues("name"))}
    >
      <FormProvider {...form}>
        <NameField
          placeholder={translate("ingredientForm.nameExample")}
          margin={SHEET_MARGIN}
          onSubmit={addRows}
        />
      </FormProvider>
      <Button label={translate("scanReview.add")} icon="plus" onPress={addRows} />
    </Sheet>
  );
}
