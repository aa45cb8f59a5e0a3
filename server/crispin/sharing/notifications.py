"""Tells one party of a request what happened: an unread marker, a live event and a push."""

from dataclasses import dataclass
from typing import Any

from crispin.accounts.models import User
from crispin.push.services import notify_user
from crispin.realtime.events import Topic, publish_to_users
from crispin.sharing.models import LIVE_REQUEST_STATES, ShareListing, ShareRequest


@dataclass(frozen=True)
class Notification:
    """`{name}` is the other party and `{title}` the listing."""

    title: str
    body: str
    opens_chat: bool = False


REQUESTED = Notification("New request for {title}", "{name} would like to collect it.")
WITHDRAWN = Notification("Request withdrawn", "{name} is no longer collecting {title}.")
ACCEPTED = Notification(
    "Reserved for you: {title}", "Arrange the pickup with {name}.", opens_chat=True
)
DECLINED = Notification("Not this time", "Your request for {title} was declined.")
RESERVATION_CANCELLED = Notification(
    "Reservation cancelled", "{name} cancelled your reservation for {title}."
)
UNAVAILABLE = Notification("No longer available", "The offer of {title} has ended.")
GIVEN = Notification("Collected: {title}", "One tap adds this to your fridge.")


def notify_sharer(request: ShareRequest, notification: Notification) -> None:
    _notify_party(request, notification, recipient=request.listing.sharer, sender=request.receiver)


def notify_receiver(request: ShareRequest, notification: Notification) -> None:
    _notify_party(request, notification, recipient=request.receiver, sender=request.listing.sharer)


def publish_listing_change(listing: ShareListing) -> None:
    """Make the devices of the sharer and of everyone with a live request refetch."""
    live_requests = listing.requests.filter(state__in=LIVE_REQUEST_STATES)
    receiver_ids = live_requests.values_list("receiver_id", flat=True)
    publish_to_users([listing.sharer_id, *receiver_ids], Topic.SHARING)


def build_chat_link(request: ShareRequest) -> dict[str, Any]:
    return {"route": "Chat", "params": {"requestId": str(request.id)}}


def _notify_party(
    request: ShareRequest, notification: Notification, *, recipient: User, sender: User
) -> None:
    request.unread_markers.get_or_create(user=recipient, message_sequence=None)
    values = {"name": sender.display_name, "title": request.listing.title}
    listing_link = {"route": "ListingDetail", "params": {"listingId": str(request.listing_id)}}
    notify_user(
        user_id=recipient.id,
        title=notification.title.format(**values),
        body=notification.body.format(**values),
        data=build_chat_link(request) if notification.opens_chat else listing_link,
    )
    publish_to_users([recipient.id, sender.id], Topic.SHARING)
