import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { parseISO } from "date-fns/parseISO";
import mapValues from "lodash/mapValues";
import truncate from "lodash/truncate";

import { joinDetails, translate } from "@/constants/i18n";

import { countDaysBetween } from "./dates";
import { findInvalidEntry, parseEntryName, validateEntry } from "./entryValues";
import { getFieldErrorMessage } from "./errorText";
import { formatQuantity } from "./quantity";
import { getShelfLifeDays } from "./shelfLife";

const MAX_DAYS_SHOWN_AS_DAYS = 59;

/** "1 litre · Dairy · Fridge". */
export function describeEntryAmount({ quantity, unit, category, storage }) {
  return joinDetails(
    formatQuantity(quantity, unit),
    translate(`category.${category}`),
    translate(`storage.${storage}`),
  );
}

/** Explains an estimated date: "Keeps about 5 days in the fridge." */
export function describeEstimate(ingredient) {
  const { purchasedOn, dateValue, storage } = ingredient;
  const dayCount = countDaysBetween(purchasedOn, dateValue);
  // After opening or a move, the estimate no longer counts from the purchase.
  if (dayCount !== getShelfLifeDays(ingredient, storage)) {
    return translate("ingredientForm.estimate.adjusted");
  }
  if (dayCount === 0) {
    return translate("ingredientForm.estimate.sameDay");
  }
  const unit = dayCount <= MAX_DAYS_SHOWN_AS_DAYS ? "day" : undefined;
  return translate("ingredientForm.estimate.shelfLife", {
    duration: formatDistanceStrict(parseISO(dateValue), parseISO(purchasedOn), { unit }),
    storage: translate(`ingredientForm.inStorage.${storage}`),
  });
}

/** Returns the message of each invalid field. In a list, it starts with the food that it is about. */
export function describeEntryErrors(values, today) {
  const messages = mapValues(validateEntry(values, today), (code) => getFieldErrorMessage(code));
  if (messages.name && parseEntryName(values).length > 1) {
    const entry = truncate(findInvalidEntry(values, today).name, { omission: "…" });
    messages.name = translate("ingredientForm.entryError", { entry, message: messages.name });
  }
  return messages;
}
