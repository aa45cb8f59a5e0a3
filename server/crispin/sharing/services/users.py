"""Blocks, and the end of an account's listings and requests."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.common.errors import BadRequestError
from crispin.realtime.events import Topic, publish_to_users
from crispin.sharing import state_machine
from crispin.sharing.locks import lock_listings, lock_users
from crispin.sharing.models import Block, ShareListing
from crispin.sharing.selectors import list_live_requests, list_unclosed_listings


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


@transaction.atomic
def close_user_activity(*, user: User) -> None:
    """Cancel the user's listings and withdraw their requests, on deletion or suspension."""
    lock_users(user.id)
    requests = list_live_requests().filter(receiver=user)
    requested_ids = list(requests.values_list("listing", flat=True))
    listings = list_unclosed_listings().filter(Q(sharer=user) | Q(id__in=requested_ids))
    own_listings = [listing for listing in lock_listings(listings) if listing.sharer_id == user.id]
    state_machine.close_listings(own_listings)
    for request in requests:
        state_machine.withdraw_request(request)
