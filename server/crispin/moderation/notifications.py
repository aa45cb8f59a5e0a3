"""Tells a user what moderation did to their listing or account."""

from crispin.accounts.models import User
from crispin.push.services import UserMessage, notify_users
from crispin.sharing.notifications import Notification

SHARE_TAB_LINK = {"route": "Tabs", "params": {"screen": "Share"}}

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


def notify_about_account(user: User, notification: Notification) -> None:
    notify_users([UserMessage(user.id, notification.title, notification.body, SHARE_TAB_LINK)])
