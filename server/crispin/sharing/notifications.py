"""Tells sharers and receivers what happened, by unread markers, live events and pushes."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from crispin.accounts.models import User
from crispin.push.services import notify_user
from crispin.realtime.events import Topic, publish_to_household, publish_to_users
from crispin.sharing.models import LIVE_REQUEST_STATES, ShareListing, ShareRequest, UnreadMarker


class Notification(NamedTuple):
    title: str
    body: str


# `{name}` is the other party and `{title}` the listing.
REQUESTED = Notification("New request for {title}", "{name} would like to collect it.")
WITHDRAWN = Notification("Request withdrawn", "{name} is no longer collecting {title}.")
ACCEPTED = Notification("Reserved for you: {title}", "Arrange the pickup with {name}.")
OFFER_CHANGED = Notification("Updated: {title}", "Check the details before you meet {name}.")
DECLINED = Notification("Not this time", "Your request for {title} was declined.")
RESERVATION_CANCELLED = Notification(
    "Reservation cancelled", "{name} cancelled your reservation for {title}."
)
UNAVAILABLE = Notification("No longer available", "The offer of {title} has ended.")
GIVEN = Notification("Collected: {title}", "One tap adds this to your fridge.")
EXPIRED = Notification("Listing expired: {title}", "If the food is still good, you can relist it.")


def notify_sharer(request: ShareRequest, notification: Notification) -> None:
    sharer = request.listing.sharer
    _replace_change_markers([UnreadMarker(request=request, user=sharer)])
    _send_notification(request, notification, recipient=sharer, sender=request.receiver)


def notify_receivers(requests: Sequence[ShareRequest], notification: Notification) -> None:
    """Make a constant number of queries if `receiver` and `listing.sharer` are loaded."""
    _replace_change_markers(
        [UnreadMarker(request=request, user=request.receiver) for request in requests]
    )
    for request in requests:
        _send_notification(
            request, notification, recipient=request.receiver, sender=request.listing.sharer
        )


def notify_about_listing(listing: ShareListing, notification: Notification) -> None:
    """Send the sharer a push that concerns no single request."""
    notify_user(
        user_id=listing.sharer_id,
        title=notification.title.format(title=listing.title),
        body=notification.body,
        data=_build_listing_link(listing),
    )


def clear_change_markers(requests: Sequence[ShareRequest]) -> None:
    UnreadMarker.objects.filter(request__in=requests, message_sequence=None).delete()


def publish_listing_changes(listings: Sequence[ShareListing]) -> None:
    """Make the sharers' households and everyone with a live request refetch."""
    live_requests = ShareRequest.objects.filter(listing__in=listings, state__in=LIVE_REQUEST_STATES)
    publish_to_users(set(live_requests.values_list("receiver_id", flat=True)), Topic.SHARING)
    for household_id in {listing.sharer.household_id for listing in listings}:
        publish_to_household(household_id, Topic.SHARING)


def build_chat_link(request: ShareRequest) -> dict[str, Any]:
    return {"route": "Chat", "params": {"requestId": str(request.id)}}


def _build_listing_link(listing: ShareListing) -> dict[str, Any]:
    return {"route": "ListingDetail", "params": {"listingId": str(listing.id)}}


def _replace_change_markers(markers: Sequence[UnreadMarker]) -> None:
    """Only the latest change of a request counts as unread."""
    clear_change_markers([marker.request for marker in markers])
    UnreadMarker.objects.bulk_create(markers)


def _send_notification(
    request: ShareRequest, notification: Notification, *, recipient: User, sender: User
) -> None:
    values = {"name": sender.display_name, "title": request.listing.title}
    is_acceptance = notification == ACCEPTED
    notify_user(
        user_id=recipient.id,
        title=notification.title.format(**values),
        body=notification.body.format(**values),
        data=build_chat_link(request) if is_acceptance else _build_listing_link(request.listing),
    )
    publish_to_users([recipient.id, sender.id], Topic.SHARING)
