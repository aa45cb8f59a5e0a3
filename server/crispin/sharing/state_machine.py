"""Every change of a listing's or a request's state. Callers hold the lock of the listing.

    Transition           Listing                       Request
    create_request       open                          -> pending
    accept_request       open -> reserved              pending -> accepted
    decline_request      unchanged                     pending -> declined
    cancel_reservation   reserved -> open              accepted -> declined
    withdraw_request     reserved -> open, if accepted pending, accepted -> withdrawn
    mark_given           reserved -> given             pending -> declined
    cancel_listing       open -> cancelled             pending -> declined
    close_listings       live -> cancelled, expired    pending, accepted -> declined
    relist_listing       expired -> open
    set_hidden           any <-> hidden                unchanged

The app retries a request whose response was lost, so a repeated transition changes nothing.
"""

from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from crispin.accounts.models import User
from crispin.common.errors import ConflictError
from crispin.sharing import notifications
from crispin.sharing.models import (
    LIVE_REQUEST_STATES,
    ListingState,
    RequestState,
    ShareListing,
    ShareRequest,
)
from crispin.sharing.notifications import (
    clear_change_markers,
    notify_receivers,
    notify_sharer,
    publish_listing_changes,
)
from crispin.sharing.selectors import list_listing_requests

MAX_PENDING_REQUESTS = 20
MAX_REQUESTS_PER_RECEIVER = 3


def create_request(
    listing: ShareListing, *, request_id: UUID, receiver: User, message: str
) -> None:
    require_listing_state(listing, ListingState.OPEN)
    _validate_receiver(listing, receiver)
    request = listing.requests.create(id=request_id, receiver=receiver, message=message)
    notify_sharer(request, notifications.REQUESTED)


def accept_request(request: ShareRequest) -> None:
    if request.current_state == RequestState.ACCEPTED:
        return
    require_listing_state(request.listing, ListingState.OPEN)
    _require_live_request(request, RequestState.PENDING)
    request.accepted_at = timezone.now()
    _set_request_state(request, RequestState.ACCEPTED)
    _set_listing_state(request.listing, ListingState.RESERVED)
    notify_receivers([request], notifications.ACCEPTED)


def decline_request(request: ShareRequest) -> None:
    if request.current_state == RequestState.DECLINED:
        return
    _require_live_request(request, RequestState.PENDING)
    _end_request(request, RequestState.DECLINED)
    notify_receivers([request], notifications.DECLINED)


def cancel_reservation(request: ShareRequest) -> None:
    if request.current_state == RequestState.DECLINED:
        return
    _require_live_request(request, RequestState.ACCEPTED)
    _end_request(request, RequestState.DECLINED)
    notify_receivers([request], notifications.RESERVATION_CANCELLED)


def withdraw_request(request: ShareRequest) -> None:
    if request.state == RequestState.WITHDRAWN:
        return
    _require_live_request(request, *LIVE_REQUEST_STATES)
    _end_request(request, RequestState.WITHDRAWN)
    notify_sharer(request, notifications.WITHDRAWN)


def end_blocked_request(request: ShareRequest, *, blocker: User) -> None:
    """Send no notification, because a blocked user is not told about the block."""
    is_receiver = request.receiver_id == blocker.id
    _end_request(request, RequestState.WITHDRAWN if is_receiver else RequestState.DECLINED)
    clear_change_markers([request])


def mark_given(listing: ShareListing) -> None:
    require_listing_state(listing, ListingState.RESERVED)
    _decline_requests([listing], RequestState.PENDING)
    listing.closed_at = timezone.now()
    _set_listing_state(listing, ListingState.GIVEN)
    notify_receivers(list_listing_requests([listing], RequestState.ACCEPTED), notifications.GIVEN)


def cancel_listing(listing: ShareListing) -> None:
    if listing.state == ListingState.CANCELLED:
        return
    # A hidden listing can be cancelled too, which frees its ingredient and its slot in the limit.
    if not (listing.is_hidden and listing.is_live):
        require_listing_state(listing, ListingState.OPEN)
    close_listings([listing])


def close_listings(listings: Sequence[ShareListing]) -> None:
    """End open or reserved `listings`: as expired if overdue, otherwise as cancelled.

    The number of queries is constant, because one sync request can end many listings.
    """
    _decline_requests(listings, *LIVE_REQUEST_STATES)
    for listing in listings:
        listing.state = ListingState.EXPIRED if listing.is_overdue else ListingState.CANCELLED
        listing.closed_at = timezone.now()
    ShareListing.objects.bulk_update(listings, ["state", "closed_at"])
    publish_listing_changes(listings)


def relist_listing(listing: ShareListing) -> None:
    if listing.current_state == ListingState.OPEN:
        return
    require_listing_state(listing, ListingState.EXPIRED)
    if listing.is_overdue:
        close_listings([listing])
    # The caller saves these together with the new pickup window.
    listing.state = ListingState.OPEN
    listing.posted_at = timezone.now()
    listing.closed_at = None


def set_hidden(listing: ShareListing, *, is_hidden: bool) -> None:
    if listing.is_hidden == is_hidden:
        return
    listing.is_hidden = is_hidden
    listing.save(update_fields=["is_hidden"])
    publish_listing_changes([listing])
    if listing.is_live:
        notification = notifications.UNAVAILABLE if is_hidden else notifications.ACCEPTED
        notify_receivers(list_listing_requests([listing], RequestState.ACCEPTED), notification)


def require_listing_state(listing: ShareListing, *states: ListingState) -> None:
    if listing.current_state not in states:
        raise ConflictError(
            "listing_changed",
            f"The listing is {listing.current_state}; expected {' or '.join(states)}.",
        )


def _require_live_request(request: ShareRequest, *states: RequestState) -> None:
    if not request.is_live or request.state not in states:
        raise ConflictError(
            "request_changed",
            f"The request is {request.current_state} and its listing is "
            f"{request.listing.current_state}.",
        )


def _validate_receiver(listing: ShareListing, receiver: User) -> None:
    if listing.sharer_id == receiver.id:
        raise ConflictError("own_listing", "A user cannot request their own listing.")
    earlier_requests = listing.requests.filter(receiver=receiver, created_at__gte=listing.posted_at)
    earlier_states = list(earlier_requests.values_list("state", flat=True))
    is_all_withdrawn = set(earlier_states) <= {RequestState.WITHDRAWN}
    if not is_all_withdrawn or len(earlier_states) >= MAX_REQUESTS_PER_RECEIVER:
        raise ConflictError("already_requested", "The user has already requested this listing.")
    if listing.requests.filter(state=RequestState.PENDING).count() >= MAX_PENDING_REQUESTS:
        raise ConflictError(
            "request_queue_full", f"The listing has {MAX_PENDING_REQUESTS} pending requests."
        )


def _end_request(request: ShareRequest, state: RequestState) -> None:
    if request.state == RequestState.ACCEPTED:
        _set_listing_state(request.listing, ListingState.OPEN)
    _set_request_state(request, state)


def _decline_requests(listings: Sequence[ShareListing], *states: RequestState) -> None:
    requests = list_listing_requests(listings, *states)
    request_ids = [request.id for request in requests]
    ShareRequest.objects.filter(id__in=request_ids).update(state=RequestState.DECLINED)
    notify_receivers(requests, notifications.UNAVAILABLE)


def _set_request_state(request: ShareRequest, state: RequestState) -> None:
    request.state = state
    request.save(update_fields=["state", "accepted_at"])


def _set_listing_state(listing: ShareListing, state: ListingState) -> None:
    listing.state = state
    listing.save(update_fields=["state", "closed_at"])
    publish_listing_changes([listing])
