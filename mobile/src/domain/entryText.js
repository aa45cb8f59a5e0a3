import { formatDistanceStrict, parseISO } from "date-fns";

import { joinDetails, translate } from "@/constants/i18n";

import { countDaysBetween } from "./dates";
import { describeDate, markIfEstimated } from "./ingredientText";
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

/** "Use by Tue 18 May, estimated" or "No date". */
export function describeEntryDate(ingredient, today) {
  if (ingredient.dateKind === "none") {
    return translate("dateKind.none");
  }
  return markIfEstimated(describeDate(ingredient, today), ingredient);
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
