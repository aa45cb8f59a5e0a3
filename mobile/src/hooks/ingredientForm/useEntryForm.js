import mapValues from "lodash/mapValues";
import { useForm, useFormContext, useWatch } from "react-hook-form";

import { useToday } from "@/contexts/TodayContext";
import { describeEntryErrors } from "@/domain/entryText";
import { EMPTY_ENTRY_VALUES } from "@/domain/entryValues";

/** Pass `form` to a FormProvider around the fields. See EMPTY_ENTRY_VALUES for `values`. */
export function useEntryForm(initialValues) {
  const form = useForm({
    defaultValues: { ...EMPTY_ENTRY_VALUES, ...initialValues },
    context: { today: useToday() },
    resolver: validateFormValues,
  });
  const { isSubmitting } = form.formState;

  /** Ignores a call during a save, because the return key cannot be disabled like a button. */
  function submitEntry(onValid) {
    if (!isSubmitting) {
      form.handleSubmit(onValid)();
    }
  }

  return { form, values: useWatch({ control: form.control }), submitEntry };
}

/** Returns a function that sets several values of the enclosing form. */
export function useSetEntryValues() {
  const { setValue, clearErrors } = useFormContext();
  return function setEntryValues(changes) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field, value, { shouldDirty: true });
    }
    clearErrors(Object.keys(changes));
  };
}

function validateFormValues(values, { today }) {
  const messages = describeEntryErrors(values, today);
  return { values, errors: mapValues(messages, (message) => ({ type: "validate", message })) };
}
