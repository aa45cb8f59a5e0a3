import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { getFieldErrorMessage } from "@/domain/errorText";
import { buildDefaultValues, getListingFormErrors } from "@/domain/listingForm";

/** `draft` holds the values from before Android restarted the app behind the camera. */
export function useListingForm(source, draft) {
  const [defaultValues] = useState(() => draft ?? buildDefaultValues(source, new Date()));
  const form = useForm({ defaultValues, context: source, resolver: resolveValues });
  const { subscribe, trigger, formState } = form;
  const { isSubmitted } = formState;

  // One field can fix another's error, as a later date does for the pickup window.
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({ formState: { values: true }, callback: () => trigger() });
    }
  }, [isSubmitted, subscribe, trigger]);

  return form;
}

/** Shows the `fields` of an ApiError beside their inputs. */
export function setServerErrors(form, { fields = {} }) {
  const { photoKey, quantityText, ...codes } = fields;
  const errors = toFormErrors({ photo: photoKey, quantity: quantityText, ...codes });
  for (const [name, error] of Object.entries(errors)) {
    form.setError(name, error);
  }
}

function resolveValues(values, source) {
  return { values, errors: toFormErrors(getListingFormErrors(values, source, new Date())) };
}

function toFormErrors(codes) {
  return mapValues(pickBy(codes), (code) => ({ type: code, message: getFieldErrorMessage(code) }));
}
