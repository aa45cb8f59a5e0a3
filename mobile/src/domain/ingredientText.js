import { joinDetails, translate } from "@/constants/i18n";

import { formatDaysLeft, formatInlineDay } from "./dateText";
import { getDaysLeft, hasDate } from "./expiry";
import { formatQuantity } from "./quantity";

/** "200 g · 2 days left, estimated" or "340 g · No date". */
export function describeStock(ingredient, today) {
  const quantity = formatQuantity(ingredient.quantity, ingredient.unit);
  return joinDetails(quantity, describeDaysLeft(ingredient, today));
}

/** "Best before Thu 13 May". */
export function describeDate({ dateKind, dateValue }, today) {
  return `${translate(`dateKind.${dateKind}`)} ${formatInlineDay(dateValue, today)}`;
}

/** "Best before Fri 14 May", "Use by tomorrow, estimated" or "No date". */
export function describeFoodDate(food, today) {
  return hasDate(food)
    ? markIfEstimated(describeDate(food, today), food)
    : translate("dateKind.none");
}

/** The subject of a message about `rows`: "Milk" or "3 items". */
export function describeRows(rows) {
  return rows.length === 1 ? rows[0].name : translate("common.itemCount", { count: rows.length });
}

export function markIfEstimated(text, { dateEstimated }) {
  return dateEstimated ? `${text}, ${translate("expiry.estimated")}` : text;
}

function describeDaysLeft(ingredient, today) {
  const daysLeft = getDaysLeft(ingredient, today);
  if (daysLeft === null) {
    return translate("dateKind.none");
  }
  return markIfEstimated(formatDaysLeft(daysLeft), ingredient);
}
