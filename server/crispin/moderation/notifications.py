"""Tells a user what moderation did to their listing or account."""

from typing import NamedTuple
from uuid import UUID

from crispin.push.services import notify_user


class Notification(NamedTuple):
    title: str
    body: str


LISTING_UNDER_REVIEW = Notification(
    "Your listing is hidden for now",
    "Several neighbours reported it. A moderator will take a look.",
)
LISTING_HIDDEN = Notification("Your listing was hidden", "A moderator hid it after a report.")
LISTING_RESTORED = Notification("Your listing is back", "A moderator found nothing wrong with it.")
SUSPENDED = Notification(
    "Your account is suspended", "You can’t post, request or chat. Your fridge list still works."
)
SUSPENSION_LIFTED = Notification(
    "Your suspension is lifted", "You can share with neighbours again."
)


def notify_subject(
    user_id: UUID, notification: Notification, *, listing_id: UUID | None = None
) -> None:
    listing_link = {"route": "ListingDetail", "params": {"listingId": str(listing_id)}}
    share_tab_link = {"route": "Tabs", "params": {"screen": "Share"}}
    notify_user(
        user_id=user_id,
        title=notification.title,
        body=notification.body,
        data=listing_link if listing_id else share_tab_link,
    )
