"""The transactions of sharing. Each takes its locks, then calls the state machine."""

from collections.abc import Iterable
from typing import Any, cast
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.common.errors import BadRequestError, ConflictError
from crispin.inventory.models import Ingredient, IngredientStatus
from crispin.realtime.events import Topic, publish_to_users
from crispin.sharing import state_machine
from crispin.sharing.locks import (
    lock_listing,
    lock_listings,
    lock_participant,
    lock_received_request,
    lock_request,
    lock_sharer,
    lock_users,
)
from crispin.sharing.models import (
    LIVE_LISTING_STATES,
    Block,
    ListingState,
    ShareListing,
    ShareRequest,
)
from crispin.sharing.notifications import publish_listing_change
from crispin.sharing.offers import apply_ingredient_edit, apply_offer
from crispin.sharing.selectors import (
    list_live_listings,
    list_live_requests,
    list_overdue_listings,
    list_visible_listings,
    list_visible_requests,
)
from crispin.sharing.stock import deduct_given_quantity

MAX_LIVE_LISTINGS = 10


@transaction.atomic
def create_listing(
    *, sharer: User, listing_id: UUID, ingredient_id: UUID | None, offer: dict[str, Any]
) -> None:
    lock_sharer(sharer)
    if existing_listing := ShareListing.objects.filter(id=listing_id).first():
        _require_retry(existing_listing.sharer_id == sharer.id)
        # The sharer may have changed the form after the first response was lost.
        update_listing(sharer=sharer, listing_id=listing_id, offer=offer)
        return
    listing = ShareListing(id=listing_id, sharer=sharer, ingredient_id=ingredient_id)
    apply_offer(listing, offer)
    _require_capacity(listing)
    listing.save(force_insert=True)
    publish_to_users([sharer.id], Topic.SHARING)


@transaction.atomic
def update_listing(*, sharer: User, listing_id: UUID, offer: dict[str, Any]) -> None:
    lock_sharer(sharer)
    listing = lock_listing(listing_id, among=sharer.listings.all())
    state_machine.require_listing_state(listing, ListingState.OPEN)
    _save_offer(listing, offer)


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
def create_request(*, receiver: User, listing_id: UUID, request_id: UUID, message: str) -> None:
    lock_participant(receiver)
    listing = lock_listing(listing_id, among=list_visible_listings(receiver))
    if request := ShareRequest.objects.filter(id=request_id).first():
        _require_retry((request.receiver_id, request.listing_id) == (receiver.id, listing_id))
        return
    state_machine.create_request(listing, request_id=request_id, receiver=receiver, message=message)


@transaction.atomic
def accept_request(*, sharer: User, request_id: UUID) -> None:
    state_machine.accept_request(lock_received_request(sharer, request_id))


@transaction.atomic
def decline_request(*, sharer: User, request_id: UUID) -> None:
    state_machine.decline_request(lock_received_request(sharer, request_id))


@transaction.atomic
def cancel_reservation(*, sharer: User, request_id: UUID) -> None:
    state_machine.cancel_reservation(lock_received_request(sharer, request_id))


@transaction.atomic
def withdraw_request(*, receiver: User, request_id: UUID) -> None:
    requests = list_visible_requests(receiver).filter(receiver=receiver)
    state_machine.withdraw_request(lock_request(request_id, among=requests))


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise BadRequestError("own_account", "A user cannot block their own account.")
    lock_users(blocker.id, blocked_id)
    blocked = get_object_or_404(User, id=blocked_id, deleted_at=None)
    Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    pair = (blocker, blocked)
    requests = list_live_requests().filter(receiver__in=pair, listing__sharer__in=pair)
    lock_listings(ShareListing.objects.filter(id__in=requests.values("listing")))
    for request in requests:
        state_machine.end_blocked_request(request, blocker=blocker)
    publish_to_users([blocker.id, blocked.id], Topic.SHARING)


def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    blocker.blocks.filter(blocked_id=blocked_id).delete()
    publish_to_users([blocker.id], Topic.SHARING)


def mark_listing_read(*, user: User, listing_id: UUID) -> None:
    """Clear the unread state changes. Chat messages stay unread until their chat is opened."""
    listing = get_object_or_404(list_visible_listings(user), id=listing_id)
    user.unread_markers.filter(request__listing=listing, message_sequence=None).delete()


@transaction.atomic
def expire_listing(*, listing_id: UUID) -> None:
    for listing in lock_listings(list_overdue_listings().filter(id=listing_id)):
        state_machine.close_listing(listing)


@transaction.atomic
def cancel_listings_for_ingredients(*, ingredient_ids: Iterable[UUID]) -> None:
    """Call with the household locked."""
    for listing in lock_listings(_list_unclosed_listings(ingredient_ids)):
        state_machine.close_listing(listing)


def refresh_listings_for_ingredients(*, ingredients: Iterable[Ingredient]) -> None:
    """Update or cancel the listings of edited `ingredients`. Call with the household locked."""
    ingredients_by_id = {ingredient.id: ingredient for ingredient in ingredients}
    for listing in lock_listings(_list_unclosed_listings(ingredients_by_id.keys())):
        ingredient = ingredients_by_id[cast(UUID, listing.ingredient_id)]
        is_in_stock = ingredient.status == IngredientStatus.ACTIVE and not ingredient.deleted
        if is_in_stock and apply_ingredient_edit(listing, ingredient):
            listing.save()
            publish_listing_change(listing)
        else:
            state_machine.close_listing(listing)


@transaction.atomic
def close_user_activity(*, user: User) -> None:
    """Cancel the user's listings and withdraw their requests, on deletion or suspension."""
    lock_users(user.id)
    requests = list_live_requests().filter(receiver=user)
    requested_ids = list(requests.values_list("listing", flat=True))
    listings = ShareListing.objects.filter(
        Q(sharer=user) | Q(id__in=requested_ids), state__in=LIVE_LISTING_STATES
    )
    for listing in lock_listings(listings):
        if listing.sharer_id == user.id:
            state_machine.close_listing(listing)
    for request in requests:
        state_machine.withdraw_request(request)


@transaction.atomic
def set_listing_hidden(*, listing_id: UUID, is_hidden: bool) -> None:
    listing = lock_listing(listing_id, among=ShareListing.objects.all())
    state_machine.set_hidden(listing, is_hidden=is_hidden)


def _list_unclosed_listings(ingredient_ids: Iterable[UUID]) -> QuerySet[ShareListing]:
    return ShareListing.objects.filter(
        ingredient_id__in=ingredient_ids, state__in=LIVE_LISTING_STATES
    )


def _require_retry(is_retry: bool) -> None:
    if not is_retry:
        raise ConflictError("id_conflict", "id belongs to another row.")


def _require_capacity(listing: ShareListing) -> None:
    """Check that `listing` may become live, beside the other listings of its sharer and food."""
    other_listings = list_live_listings().exclude(id=listing.id)
    if other_listings.filter(sharer=listing.sharer).count() >= MAX_LIVE_LISTINGS:
        raise ConflictError(
            "listing_limit_reached", f"A user can have {MAX_LIVE_LISTINGS} live listings."
        )
    if listing.ingredient_id is None:
        return
    duplicates = _list_unclosed_listings([listing.ingredient_id])
    for duplicate in lock_listings(duplicates.exclude(id=listing.id)):
        if duplicate.is_live:
            raise ConflictError("ingredient_already_listed", "The ingredient has a live listing.")
        state_machine.close_listing(duplicate)


def _save_offer(listing: ShareListing, offer: dict[str, Any]) -> None:
    apply_offer(listing, offer)
    listing.save()
    publish_listing_change(listing)
