"""Tells sharers and receivers what happened, by unread markers, live events and pushes."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from crispin.accounts.models import User
from crispin.push.services import UserMessage, notify_users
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
    _notify_parties([UnreadMarker(request=request, user=request.listing.sharer)], notification)


def notify_receivers(requests: Sequence[ShareRequest], notification: Notification) -> None:
    """Make a constant number of queries if `receiver` and `listing.sharer` are loaded."""
    markers = [UnreadMarker(request=request, user=request.receiver) for request in requests]
    _notify_parties(markers, notification)


def notify_about_listing(listing: ShareListing, notification: Notification) -> None:
    """Send the sharer a push that concerns no single request."""
    title, link = notification.title.format(title=listing.title), _build_listing_link(listing)
    notify_users([UserMessage(listing.sharer_id, title, notification.body, link)])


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


def _notify_parties(markers: Sequence[UnreadMarker], notification: Notification) -> None:
    """Notify the user of each of the unsaved `markers`, which replace those of earlier changes."""
    requests = [marker.request for marker in markers]
    clear_change_markers(requests)
    UnreadMarker.objects.bulk_create(markers)
    notify_users([_build_message(marker.request, marker.user, notification) for marker in markers])
    for request in requests:
        publish_to_users([request.receiver_id, request.listing.sharer_id], Topic.SHARING)


def _build_message(
    request: ShareRequest, recipient: User, notification: Notification
) -> UserMessage:
    listing = request.listing
    sender = listing.sharer if recipient == request.receiver else request.receiver
    values = {"name": sender.display_name, "title": listing.title}
    return UserMessage(
        user_id=recipient.id,
        title=notification.title.format(**values),
        body=notification.body.format(**values),
        data=build_chat_link(request) if notification == ACCEPTED else _build_listing_link(listing),
    )
