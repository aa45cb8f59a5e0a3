"""The transactions of a listing. Each takes its locks, then calls the state machine."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.common.errors import ConflictError
from crispin.sharing import state_machine
from crispin.sharing.locks import lock_listing, lock_listings, lock_sharer
from crispin.sharing.models import ListingState, RequestState, ShareListing
from crispin.sharing.notifications import (
    EXPIRED,
    OFFER_CHANGED,
    notify_about_listing,
    notify_receivers,
    publish_listing_changes,
)
from crispin.sharing.offers import apply_offer, get_offer_terms, is_shareable_today
from crispin.sharing.selectors import (
    list_listing_requests,
    list_live_listings,
    list_overdue_listings,
    list_unclosed_listings,
    list_visible_listings,
)
from crispin.sharing.stock import deduct_given_quantity

MAX_LIVE_LISTINGS = 10


@transaction.atomic
def create_listing(
    *, sharer: User, listing_id: UUID, ingredient_id: UUID | None, offer: dict[str, Any]
) -> None:
    lock_sharer(sharer)
    if existing_listing := ShareListing.objects.filter(id=listing_id).first():
        if existing_listing.sharer_id != sharer.id:
            raise ConflictError("id_conflict", "id belongs to another user's listing.")
        # The sharer may have changed the form after the first response was lost.
        update_listing(sharer=sharer, listing_id=listing_id, offer=offer)
        return
    listing = ShareListing(id=listing_id, sharer=sharer, ingredient_id=ingredient_id)
    apply_offer(listing, offer)
    _require_capacity(listing)
    listing.save(force_insert=True)
    publish_listing_changes([listing])


@transaction.atomic
def update_listing(*, sharer: User, listing_id: UUID, offer: dict[str, Any]) -> None:
    lock_sharer(sharer)
    listing = lock_listing(listing_id, among=sharer.listings.all())
    state_machine.require_listing_state(listing, ListingState.OPEN, ListingState.RESERVED)
    previous_terms = get_offer_terms(listing)
    _save_offer(listing, offer)
    if get_offer_terms(listing) != previous_terms:
        notify_receivers(list_listing_requests([listing], RequestState.ACCEPTED), OFFER_CHANGED)


@transaction.atomic
def relist_listing(*, sharer: User, listing_id: UUID, offer: dict[str, Any]) -> None:
    lock_sharer(sharer)
    listing = lock_listing(listing_id, among=sharer.listings.all())
    state_machine.relist_listing(listing)
    _require_capacity(listing)
    _save_offer(listing, offer)


@transaction.atomic
def cancel_listing(*, sharer: User, listing_id: UUID) -> None:
    state_machine.cancel_listing(lock_listing(listing_id, among=sharer.listings.all()))


@transaction.atomic
def mark_listing_given(*, sharer: User, listing_id: UUID) -> None:
    lock_sharer(sharer)
    listing = lock_listing(listing_id, among=sharer.listings.all())
    if listing.state != ListingState.GIVEN:
        state_machine.mark_given(listing)
        deduct_given_quantity(listing)


@transaction.atomic
def expire_listing(*, listing_id: UUID) -> None:
    for listing in lock_listings(list_overdue_listings().filter(id=listing_id)):
        state_machine.close_listings([listing])
        if is_shareable_today(listing) and not listing.is_hidden:
            notify_about_listing(listing, EXPIRED)


def mark_listing_read(*, user: User, listing_id: UUID) -> None:
    """Clear the unread changes, except requests that still await the sharer's answer."""
    listing = get_object_or_404(list_visible_listings(user), id=listing_id)
    markers = user.unread_markers.filter(request__listing=listing, message_sequence=None)
    if listing.current_state == ListingState.OPEN:
        markers = markers.exclude(request__state=RequestState.PENDING)
    markers.delete()


def _require_capacity(listing: ShareListing) -> None:
    """Check that `listing` may become live, beside the other listings of its sharer and food."""
    other_listings = list_live_listings().exclude(id=listing.id)
    if other_listings.filter(sharer=listing.sharer).count() >= MAX_LIVE_LISTINGS:
        raise ConflictError(
            "listing_limit_reached", f"A user can have {MAX_LIVE_LISTINGS} live listings."
        )
    if listing.ingredient_id is None:
        return
    same_food_listings = list_unclosed_listings().filter(ingredient=listing.ingredient_id)
    for duplicate in lock_listings(same_food_listings.exclude(id=listing.id)):
        if duplicate.is_live:
            raise ConflictError("ingredient_already_listed", "The ingredient has a live listing.")
        state_machine.close_listings([duplicate])


def _save_offer(listing: ShareListing, offer: dict[str, Any]) -> None:
    apply_offer(listing, offer)
    listing.save()
    publish_listing_changes([listing])
