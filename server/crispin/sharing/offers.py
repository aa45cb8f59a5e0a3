"""Validates what the sharer entered, the `offer`, and copies it onto a listing."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.utils import timezone

from crispin.catalog.choices import DateKind
from crispin.common.errors import ConflictError, FieldError
from crispin.inventory.models import Ingredient
from crispin.inventory.selectors import list_active_ingredients
from crispin.media.models import Photo
from crispin.sharing.eligibility import get_listing_restriction, get_sharing_date
from crispin.sharing.models import ShareListing
from crispin.sharing.stock import limit_offered_quantity, set_offered_quantity

MAX_PICKUP_ADVANCE = timedelta(days=7)
# A window that starts "now" is in the past by the time that the form is submitted.
PICKUP_START_TOLERANCE = timedelta(hours=1)
ENTERED_FIELDS = ("title", "description", "area_cell")
INGREDIENT_FIELDS = ("food_id", "category", "date_kind", "storage")
# Every field that `apply_ingredient_edit` sets.
INGREDIENT_EDIT_FIELDS = (
    *INGREDIENT_FIELDS,
    "title",
    "quantity",
    "quantity_text",
    "unit",
    "is_partial",
    "date_value",
    "date_estimated",
    "pickup_to",
)


def apply_offer(listing: ShareListing, offer: dict[str, Any]) -> None:
    """Set the fields of `listing`, which has its `sharer` and `ingredient_id`, without saving."""
    for field_name in ENTERED_FIELDS:
        setattr(listing, field_name, offer[field_name])
    if listing.ingredient_id:
        _copy_ingredient(listing, listing.ingredient_id, offer["quantity"])
    else:
        _copy_entered_food(listing, offer)
    if not is_shareable_today(listing):
        raise ConflictError("food_not_shareable", "The food is cooked or too far past its date.")
    _set_pickup_window(listing, offer)
    _set_photo(listing, offer["photo_key"])


def apply_ingredient_edit(listing: ShareListing, ingredient: Ingredient) -> bool:
    """Copy the food again and end the pickup window by its last shareable day, without saving.

    Return False if the food is not shareable today, or at any time of the window.
    """
    if listing.is_title_copied:
        listing.title = ingredient.name
    limit_offered_quantity(listing, ingredient)
    _copy_food_fields(listing, ingredient)
    if not is_shareable_today(listing):
        return False
    zone = ZoneInfo(listing.sharer.time_zone)
    while _get_restriction(listing, last_day := timezone.localdate(listing.pickup_to, zone)):
        listing.pickup_to = datetime.combine(last_day - timedelta(days=1), time(23, 59), zone)
    return listing.pickup_from < listing.pickup_to


def get_offer_terms(listing: ShareListing) -> tuple[object, ...]:
    """Return the values that the receiver of a reservation relies on."""
    window = listing.pickup_from, listing.pickup_to
    return listing.title, listing.quantity_text, listing.date_value, listing.area_cell, window


def is_shareable_today(listing: ShareListing) -> bool:
    return _get_restriction(listing, listing.sharer.get_local_date()) is None


def _copy_ingredient(listing: ShareListing, ingredient_id: UUID, quantity: Decimal | None) -> None:
    ingredients = list_active_ingredients(listing.sharer.household_id)
    ingredient = ingredients.filter(id=ingredient_id).first()
    if ingredient is None:
        raise ConflictError(
            "ingredient_unavailable", "ingredientId is not an active ingredient of the household."
        )
    if quantity and quantity > ingredient.quantity:
        raise FieldError("quantity", "more_than_owned", f"Expected at most {ingredient.quantity}.")
    listing.ingredient = ingredient
    listing.is_title_copied = listing.title == ingredient.name
    set_offered_quantity(listing, ingredient, quantity or ingredient.quantity)
    _copy_food_fields(listing, ingredient)


def _copy_food_fields(listing: ShareListing, ingredient: Ingredient) -> None:
    for field_name in INGREDIENT_FIELDS:
        setattr(listing, field_name, getattr(ingredient, field_name))
    listing.date_value = get_sharing_date(
        date_kind=ingredient.date_kind,
        date_value=ingredient.date_value,
        printed_date=ingredient.printed_date,
    )
    is_printed_date = listing.date_value == ingredient.printed_date
    listing.date_estimated = ingredient.date_estimated and not is_printed_date


def _copy_entered_food(listing: ShareListing, offer: dict[str, Any]) -> None:
    required_values = {
        "quantityText": offer["quantity_text"],
        "category": offer["category"],
        "dateKind": offer["date_kind"],
    }
    if offer["date_kind"] != DateKind.NONE:
        required_values["dateValue"] = offer["date_value"]
    for json_name, value in required_values.items():
        if value is None:
            raise FieldError(json_name, "required", "Required without ingredientId.")
    listing.quantity_text = offer["quantity_text"]
    listing.food_id = offer["food_id"]
    listing.category = offer["category"]
    listing.date_kind = offer["date_kind"]
    listing.date_value = required_values.get("dateValue")


def _set_pickup_window(listing: ShareListing, offer: dict[str, Any]) -> None:
    pickup_from, pickup_to = offer["pickup_from"], offer["pickup_to"]
    now = timezone.now()
    if pickup_to <= now:
        raise FieldError("pickupTo", "pickup_in_past", "Expected a future time.")
    if pickup_to > now + MAX_PICKUP_ADVANCE:
        raise FieldError("pickupTo", "pickup_too_far_ahead", "Expected a time within 7 days.")
    if pickup_to <= pickup_from:
        raise FieldError("pickupTo", "pickup_before_start", "Expected a time after pickupFrom.")
    if pickup_from != listing.pickup_from and pickup_from < now - PICKUP_START_TOLERANCE:
        raise FieldError("pickupFrom", "pickup_in_past", "Expected a future time.")
    if _get_restriction(listing, timezone.localdate(pickup_to, ZoneInfo(listing.sharer.time_zone))):
        raise FieldError("pickupTo", "pickup_after_food_date", "The food is not shareable by then.")
    listing.pickup_from, listing.pickup_to = pickup_from, pickup_to


def _set_photo(listing: ShareListing, photo_key: UUID | None) -> None:
    """Accept the sharer's upload or the ingredient's crop, but never the photo of a scan."""
    crop_key = listing.ingredient.crop_id if listing.ingredient else None
    photos = Photo.objects.filter(Q(owner=listing.sharer) | Q(key=crop_key), scans=None)
    if photo_key and not photos.filter(key=photo_key).exists():
        raise FieldError("photoKey", "photo_not_allowed", "Expected an own upload or the crop.")
    listing.photo_id = photo_key


def _get_restriction(listing: ShareListing, local_date: date) -> str | None:
    return get_listing_restriction(
        category=listing.category,
        date_kind=listing.date_kind,
        sharing_date=listing.date_value,
        today=local_date,
    )
