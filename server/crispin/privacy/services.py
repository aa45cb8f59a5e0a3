import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from crispin.accounts.apple import revoke_refresh_token
from crispin.accounts.models import EmailCode, User
from crispin.accounts.services import update_profile
from crispin.accounts.sessions import end_deleted_account_sessions
from crispin.accounts.suspended_identities import retain_suspension
from crispin.households.services import lock_household
from crispin.media.models import Photo
from crispin.media.services import delete_photos
from crispin.memberships.services import detach_user
from crispin.realtime.events import disconnect_user
from crispin.sharing.services.users import close_user_activity

logger = logging.getLogger(__name__)

# How long a purge waits for Apple to confirm a revocation, well within the promised 30 days.
REVOCATION_RETRY_PERIOD = timedelta(days=7)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End all access and free the user's identities. `purge_account` later removes the data."""
    lock_household(household_id=user.household_id, member_id=user.id)
    user.refresh_from_db(fields=["status"])
    # Before `detach_user`, which locks only some of the listings and so would break their order.
    close_user_activity(user=user)
    detach_user(user=user)
    if user.is_suspended:
        retain_suspension(user)
    end_deleted_account_sessions(user)
    user.social_accounts.update(subject=None)
    EmailCode.objects.filter(email=user.email or "").delete()
    update_profile(user=user, values={"email": None, "deleted_at": timezone.now()})
    disconnect_user(user.id)


def purge_deleted_accounts() -> None:
    retry_deadline = timezone.now() - REVOCATION_RETRY_PERIOD
    for user in User.objects.exclude(deleted_at=None).iterator():
        is_overdue = user.deleted_at is not None and user.deleted_at < retry_deadline
        try:
            if is_overdue or _revoke_apple_tokens(user):
                purge_account(user=user)
        except Exception:
            logger.exception("Purging account %s failed. The next run tries again.", user.id)


def purge_account(*, user: User) -> None:
    # A request that raced with the deletion can have joined the account to a household.
    detach_user(user=user)
    # Files go first: after a failure, the remaining rows make the next run try again.
    delete_photos(
        Photo.objects.filter(Q(owner=user) | Q(ingredient__household=user.household)).distinct()
    )
    with transaction.atomic():
        user.delete()
        user.household.delete()


def _revoke_apple_tokens(user: User) -> bool:
    tokens = user.social_accounts.values_list("apple_refresh_token", flat=True)
    return all(revoke_refresh_token(token) for token in tokens if token)
