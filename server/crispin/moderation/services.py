"""The actions of a moderator."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from crispin.accounts.models import AccountStatus, User
from crispin.accounts.services import update_profile
from crispin.common.errors import ConflictError, FieldError, ForbiddenError
from crispin.moderation import notifications
from crispin.moderation.models import ActionType, ModerationAction, ReportState, TargetType
from crispin.moderation.notifications import notify_about_account
from crispin.moderation.selectors import list_open_reports, list_suspended_users
from crispin.realtime.events import disconnect_user
from crispin.sharing.locks import lock_listing, lock_users
from crispin.sharing.models import ShareListing
from crispin.sharing.notifications import notify_about_listing
from crispin.sharing.services.users import close_user_activity
from crispin.sharing.state_machine import set_hidden

# The other actions accept either target type.
REQUIRED_TARGET_TYPES: dict[str, str] = {
    ActionType.HIDE_LISTING: TargetType.LISTING,
    ActionType.LIFT_SUSPENSION: TargetType.USER,
}


@transaction.atomic
def apply_action(*, moderator: User, action: str, target_type: str, target_id: UUID) -> None:
    required_type = REQUIRED_TARGET_TYPES.get(action, target_type)
    if target_type != required_type:
        raise FieldError("action", "invalid", f"{action} requires the targetType {required_type}.")
    if action == ActionType.LIFT_SUSPENSION:
        subject = get_object_or_404(list_suspended_users(), id=target_id)
        _lift_suspension(subject)
    else:
        subject = _resolve_case(action=action, target_type=target_type, target_id=target_id)
    if subject == moderator:
        raise ForbiddenError("own_case", "A moderator cannot act on reports about themselves.")
    ModerationAction.objects.create(
        moderator=moderator,
        action=action,
        target_type=target_type,
        target_id=target_id,
        subject=subject,
    )


def _resolve_case(*, action: str, target_type: str, target_id: UUID) -> User:
    """Apply `action`, close the open reports about the target and return the affected user."""
    reports = list_open_reports().filter(target_type=target_type, target_id=target_id)
    # This lock makes a second moderator wait, and then find the case closed.
    subjects = lock_users(*reports.values_list("subject", flat=True))
    if not subjects or not reports.exists():
        raise ConflictError("case_closed", "The target has no open reports.")

    subject = subjects[0]
    if action == ActionType.SUSPEND_USER:
        _suspend_user(subject)
    elif target_type == TargetType.LISTING:
        listing = lock_listing(target_id, among=subject.listings.all())
        if action == ActionType.HIDE_LISTING:
            _hide_listing(listing)
        elif listing.is_hidden:
            _restore_listing(listing)
    # Last, because a reporter locks the listing before replacing their report.
    reports.update(
        state=ReportState.DISMISSED if action == ActionType.DISMISS else ReportState.ACTIONED
    )
    return subject


def _suspend_user(user: User) -> None:
    values = {"status": AccountStatus.SUSPENDED, "is_suspension_inherited": False}
    update_profile(user=user, values=values)
    disconnect_user(user.id)
    close_user_activity(user=user)
    notify_about_account(user, notifications.SUSPENDED)


def _lift_suspension(user: User) -> None:
    update_profile(user=user, values={"status": AccountStatus.ACTIVE})
    disconnect_user(user.id)
    notify_about_account(user, notifications.SUSPENSION_LIFTED)


def _hide_listing(listing: ShareListing) -> None:
    set_hidden(listing, is_hidden=True)
    notify_about_listing(listing, notifications.LISTING_HIDDEN)


def _restore_listing(listing: ShareListing) -> None:
    set_hidden(listing, is_hidden=False)
    if listing.is_live:
        notify_about_listing(listing, notifications.LISTING_RESTORED)
