"""Row locks. A transaction takes them in this order: household, users by ID, listings by ID.

Requests and chat messages are written only under the lock of their listing.
"""

from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.accounts.permissions import require_not_suspended
from crispin.common.errors import ForbiddenError
from crispin.households.services import lock_household
from crispin.sharing.models import ShareListing, ShareRequest
from crispin.sharing.selectors import list_visible_requests


def lock_users(*user_ids: UUID) -> list[User]:
    # `no_key` lets other transactions insert rows that refer to the locked ones.
    return list(User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True))


def lock_participant(user: User) -> None:
    """Lock `user` and check that they may post or request.

    The lock orders the caller after a concurrent block, suspension or deletion, or before it.
    """
    (current_user,) = lock_users(user.id)
    if current_user.deleted_at:
        raise Http404
    require_not_suspended(current_user)
    if not current_user.display_name_confirmed:
        raise ForbiddenError(
            "display_name_unconfirmed", "Set displayName before sharing or requesting."
        )


def lock_sharer(sharer: User) -> None:
    """Also lock the household, so that sync cannot change the listing's ingredient meanwhile."""
    lock_household(household_id=sharer.household_id, member_id=sharer.id)
    lock_participant(sharer)


def lock_listings(listings: QuerySet[ShareListing]) -> list[ShareListing]:
    return list(listings.order_by("id").select_for_update(no_key=True, of=("self",)))


def lock_listing(listing_id: UUID, *, among: QuerySet[ShareListing]) -> ShareListing:
    """Return the listing as it is under its lock. Raise Http404 unless it is in `among`."""
    lock_listings(ShareListing.objects.filter(id=listing_id).only("id"))
    return get_object_or_404(among, id=listing_id)


def lock_request(request_id: UUID, *, among: QuerySet[ShareRequest]) -> ShareRequest:
    """Return the request as it is under its listing's lock. Raise Http404 unless in `among`."""
    lock_listings(ShareListing.objects.filter(requests=request_id).only("id"))
    return get_object_or_404(among, id=request_id)


def lock_received_request(sharer: User, request_id: UUID) -> ShareRequest:
    require_not_suspended(sharer)
    requests = list_visible_requests(sharer).filter(listing__sharer=sharer)
    return lock_request(request_id, among=requests)
