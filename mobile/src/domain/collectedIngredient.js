import { translate } from "@/constants/i18n";

import { toCalendarDate } from "./dates";
import { buildNewIngredient } from "./newIngredient";
import { parseQuickEntry, quoteName } from "./quickEntry";

// The "350 g" of "About 350 g, unopened".
const AMOUNT_PATTERN = /\d(?:[^,]|,\d)*/;

/** Returns the fields of the ingredient that a receiver adds after collecting `listing`. */
export function buildCollectedIngredient(listing, today) {
  const { quantity, unit } = listing.quantity ? listing : parseQuantityText(listing);
  return buildNewIngredient({
    name: listing.title,
    today,
    quantity,
    unit,
    foodId: listing.foodId,
    category: listing.category,
    storage: listing.storage,
    dateKind: listing.dateKind,
    dateValue: listing.dateValue,
    dateEstimated: listing.dateEstimated,
    note: buildCollectedNote(listing),
  });
}

export function isCollectedFrom(ingredient, listing) {
  return (
    ingredient.name === listing.title &&
    ingredient.note === buildCollectedNote(listing) &&
    ingredient.purchasedOn >= toCalendarDate(listing.postedAt)
  );
}

function buildCollectedNote(listing) {
  return translate("sharing.collectedNote", { name: listing.sharer.displayName });
}

function parseQuantityText({ quantityText, title }) {
  const [amountText] = AMOUNT_PATTERN.exec(quantityText) ?? [];
  return parseQuickEntry(amountText ? `${amountText} ${quoteName(title)}` : title);
}
