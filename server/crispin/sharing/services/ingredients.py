"""Keeps listings consistent with their ingredients. Callers hold the lock of the household."""

from collections.abc import Iterable
from typing import cast
from uuid import UUID

from django.db.models import F

from crispin.common.prepared_queries import ListParameter, PreparedQuery
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.sharing import state_machine
from crispin.sharing.locks import lock_listings
from crispin.sharing.models import RequestState, ShareListing
from crispin.sharing.notifications import OFFER_CHANGED, notify_receivers, publish_listing_changes
from crispin.sharing.offers import INGREDIENT_EDIT_FIELDS, apply_ingredient_edit, get_offer_terms
from crispin.sharing.selectors import list_listing_requests, list_unclosed_listings

# Few edited ingredients are listed, and this check is much cheaper than building the locking query.
LISTED_QUERY = PreparedQuery(
    list_unclosed_listings().filter(ingredient__in=ListParameter("ingredient_ids")).values("id")
)


def cancel_cross_household_listings(*, household_ids: Iterable[UUID]) -> None:
    """Cancel the listings of these households' members whose food is in another household."""
    listings = (
        list_unclosed_listings()
        .filter(sharer__household__in=household_ids, ingredient__isnull=False)
        .exclude(ingredient__household=F("sharer__household"))
        .select_related("sharer")
    )
    state_machine.close_listings(lock_listings(listings))


def refresh_listings_for_ingredients(*, ingredients: Iterable[Ingredient]) -> None:
    """Update or cancel the listings of edited `ingredients`, in a constant number of queries."""
    ingredients_by_id = {ingredient.id: ingredient for ingredient in ingredients}
    if not LISTED_QUERY.fetch_rows(ingredient_ids=list(ingredients_by_id)):
        return
    listings = list_unclosed_listings().filter(ingredient__in=ingredients_by_id)
    shareable_listings, unshareable_listings, changed_listings = [], [], []
    for listing in lock_listings(listings.select_related("sharer")):
        ingredient = ingredients_by_id[cast(UUID, listing.ingredient_id)]
        previous_terms = get_offer_terms(listing)
        is_in_stock = ingredient.status == IngredientStatus.ACTIVE and not ingredient.deleted
        if listing.is_live and is_in_stock and apply_ingredient_edit(listing, ingredient):
            shareable_listings.append(listing)
            if get_offer_terms(listing) != previous_terms:
                changed_listings.append(listing)
        else:
            unshareable_listings.append(listing)

    if unshareable_listings:
        state_machine.close_listings(unshareable_listings)
    if shareable_listings:
        ShareListing.objects.bulk_update(shareable_listings, INGREDIENT_EDIT_FIELDS)
        publish_listing_changes(shareable_listings)
        reservations = list_listing_requests(changed_listings, RequestState.ACCEPTED)
        notify_receivers(reservations, OFFER_CHANGED)
