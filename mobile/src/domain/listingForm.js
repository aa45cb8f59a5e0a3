// `source` is `{ ingredient?, listing? }`: the food being offered, and the listing being edited.
// Form values are JSON, so that they can be stored while the camera is open.
import { isBefore } from "date-fns/isBefore";
import pickBy from "lodash/pickBy";

import { toCalendarDate } from "./dates";
import { matchFood } from "./foodMatching";
import { getListingRestriction } from "./listingEligibility";
import { getDefaultPickupWindow, getPickupEndError, getPickupStartError } from "./pickupWindow";
import { compareQuantities, convertQuantity, formatDecimal, parseQuantity } from "./quantity";
import { getEstimatedDateKind } from "./shelfLife";
import { getLengthError } from "./text";

export const MAX_LENGTHS = { title: 60, quantity: 40, description: 300 };

/** @returns {"create" | "edit" | "relist"} */
export function getFormMode({ listing }) {
  if (!listing) {
    return "create";
  }
  return listing.state === "expired" ? "relist" : "edit";
}

export function buildDefaultValues({ ingredient, listing }, now) {
  const food = ingredient ?? listing;
  const photoKey = listing ? listing.photoKey : ingredient?.cropKey;
  const hasCurrentWindow = listing?.isLive && isBefore(now, listing.pickupTo);
  const { pickupFrom, pickupTo } = hasCurrentWindow ? listing : buildNewWindow(food, now);
  return {
    title: listing?.title ?? ingredient?.name ?? "",
    quantity: ingredient ? getDefaultAmount(ingredient, listing) : (listing?.quantityText ?? ""),
    description: listing?.description ?? "",
    // `{ key }` of a stored photo, or `{ uri, width, height }` of one on the phone.
    photo: photoKey ? { key: photoKey } : null,
    // While null, these two follow the title.
    category: listing?.category ?? null,
    dateKind: listing?.dateKind ?? null,
    dateValue: listing?.dateValue ?? null,
    pickupFrom,
    pickupTo,
  };
}

/** Returns the `foodId`, `category` and date fields of what the form offers. */
export function getOfferedFood(values, { ingredient }) {
  if (ingredient) {
    return ingredient;
  }
  const match = matchFood(values.title.slice(0, MAX_LENGTHS.title));
  const food = { foodId: match.food?.id ?? null, category: values.category ?? match.category };
  const dateKind = values.dateKind ?? getEstimatedDateKind(food);
  return { ...food, dateKind, dateValue: dateKind === "none" ? null : values.dateValue };
}

/** Returns a key of `fieldErrors` for each invalid field. */
export function getListingFormErrors(values, source, now) {
  const food = getOfferedFood(values, source);
  const restriction = getListingRestriction(food, toCalendarDate(now));
  const isDateMissing = food.dateKind !== "none" && !food.dateValue;
  const isStartChanged = values.pickupFrom !== source.listing?.pickupFrom;
  const errors = {
    title: getLengthError(values.title, { minLength: 1, maxLength: MAX_LENGTHS.title }),
    quantity: getQuantityError(values.quantity, source.ingredient),
    description: getLengthError(values.description, { maxLength: MAX_LENGTHS.description }),
    category: restriction === "cooked" && "cooked_not_shareable",
    dateValue: isDateMissing ? "required" : restriction?.startsWith("past_") && "too_old_to_share",
    pickupFrom: isStartChanged && getPickupStartError(values.pickupFrom, now),
    pickupTo: !restriction && getPickupEndError(values, food, now),
  };
  return pickBy(errors);
}

/** Converts valid form values to the API's offer, except for its `photoKey` and `areaCell`. */
export function buildOffer(values, source) {
  const { title, description, pickupFrom, pickupTo } = values;
  const offer = { title: title.trim(), description: description.trim(), pickupFrom, pickupTo };
  if (!source.ingredient) {
    return { ...offer, ...getOfferedFood(values, source), quantityText: values.quantity.trim() };
  }
  return { ...offer, quantity: parseQuantity(values.quantity).quantity };
}

function buildNewWindow(food, now) {
  const isShareable = food && !getListingRestriction(food, toCalendarDate(now));
  return getDefaultPickupWindow(isShareable ? food : { dateKind: "none" }, now);
}

function getDefaultAmount(ingredient, listing) {
  const sharedPart =
    listing?.isPartial && convertQuantity(listing.quantity, listing.unit, ingredient.unit);
  return formatDecimal(sharedPart || ingredient.quantity);
}

function getQuantityError(text, ingredient) {
  if (!ingredient) {
    return getLengthError(text, { minLength: 1, maxLength: MAX_LENGTHS.quantity });
  }
  const { quantity, errorCode } = parseQuantity(text);
  return errorCode ?? (compareQuantities(quantity, ingredient.quantity) > 0 && "more_than_owned");
}
