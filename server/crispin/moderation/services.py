"""The actions of a moderator."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from crispin.accounts.models import AccountStatus, User
from crispin.accounts.services import update_profile
from crispin.common.errors import ConflictError, FieldError, ForbiddenError
from crispin.moderation import notifications
from crispin.moderation.models import ActionType, ModerationAction, ReportState, TargetType
from crispin.moderation.notifications import notify_subject
from crispin.moderation.selectors import list_open_reports, list_suspended_users
from crispin.realtime.events import disconnect_user
from crispin.sharing.locks import lock_listings, lock_users
from crispin.sharing.models import ShareListing
from crispin.sharing.services import close_user_activity, set_listing_hidden


@transaction.atomic
def apply_action(*, moderator: User, action: str, target_type: str, target_id: UUID) -> None:
    if action == ActionType.LIFT_SUSPENSION:
        subject = get_object_or_404(list_suspended_users(), id=target_id)
        _set_account_status(subject, AccountStatus.ACTIVE)
        notify_subject(subject.id, notifications.SUSPENSION_LIFTED)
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
    """Close the open reports about the target, apply `action` and return the affected user."""
    reports = list_open_reports().filter(target_type=target_type, target_id=target_id)
    subjects = lock_users(*reports.values_list("subject", flat=True))
    listings = lock_listings(ShareListing.objects.filter(id=target_id, sharer__in=subjects))
    state = ReportState.DISMISSED if action == ActionType.DISMISS else ReportState.ACTIONED
    if not subjects or not reports.update(state=state):
        raise ConflictError("case_closed", "The target has no open reports.")

    if action == ActionType.SUSPEND_USER:
        _suspend_user(subjects[0])
    elif target_type == TargetType.LISTING:
        _set_visibility(listings[0], is_hidden=action == ActionType.HIDE_LISTING)
    elif action == ActionType.HIDE_LISTING:
        raise FieldError("action", "invalid", "hide_listing requires the targetType listing.")
    return subjects[0]


def _suspend_user(user: User) -> None:
    _set_account_status(user, AccountStatus.SUSPENDED)
    close_user_activity(user=user)
    notify_subject(user.id, notifications.SUSPENDED)


def _set_account_status(user: User, status: AccountStatus) -> None:
    update_profile(user=user, values={"status": status})
    disconnect_user(user.id)


def _set_visibility(listing: ShareListing, *, is_hidden: bool) -> None:
    if is_hidden or listing.is_hidden:
        set_listing_hidden(listing_id=listing.id, is_hidden=is_hidden)
        notification = notifications.LISTING_HIDDEN if is_hidden else notifications.LISTING_RESTORED
        notify_subject(listing.sharer_id, notification, listing_id=listing.id)
