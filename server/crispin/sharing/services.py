from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from crispin.sharing.models import LIVE_LISTING_STATES, ListingState, ShareListing


@transaction.atomic
def cancel_listings_for_ingredients(*, ingredient_ids: Iterable[UUID]) -> None:
    listings = ShareListing.objects.filter(ingredient_id__in=ingredient_ids)
    listings.filter(state__in=LIVE_LISTING_STATES).update(state=ListingState.CANCELLED)
