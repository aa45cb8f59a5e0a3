from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from crispin.accounts.models import User
from crispin.common.errors import BadRequestError, ConflictError, ForbiddenError
from crispin.common.quotas import build_hourly_quota
from crispin.households.models import Household
from crispin.households.services import lock_household
from crispin.memberships.codes import generate_invite_code, normalize_invite_code
from crispin.memberships.models import MAX_MEMBER_COUNT, Invite
from crispin.memberships.selectors import find_valid_invite, has_other_members, list_members
from crispin.memberships.transfers import transfer_member
from crispin.realtime.events import Topic, publish_to_household
from crispin.sharing.locks import lock_users

INVITE_LIFETIME = timedelta(days=3)
JOIN_ATTEMPTS_PER_USER_PER_HOUR = 10
WRONG_CODES_PER_IP_PER_HOUR = 50


@transaction.atomic
def create_invite(*, user: User) -> None:
    """Give `user`'s household a code, unless it has a valid one."""
    household = _lock_own_household(user)
    _require_capacity(household)
    if find_valid_invite(household.id) is None:
        values = {"code": generate_invite_code(), "expires_at": timezone.now() + INVITE_LIFETIME}
        Invite.objects.update_or_create(household=household, defaults=values)
        publish_to_household(household.id, Topic.HOUSEHOLD)


@transaction.atomic
def revoke_invite(*, user: User) -> None:
    household = _lock_own_household(user)
    Invite.objects.filter(household=household).delete()
    publish_to_household(household.id, Topic.HOUSEHOLD)


def join_household(*, user: User, code: str, ip_address: str) -> None:
    """Move `user` and its own rows to the household of `code`, unless it is already a member."""
    # Counted outside the transaction, which a wrong code rolls back.
    build_hourly_quota(
        name="join", subject=str(user.id), limit=JOIN_ATTEMPTS_PER_USER_PER_HOUR
    ).consume()
    ip_quota = build_hourly_quota(
        name="join", subject=ip_address, limit=WRONG_CODES_PER_IP_PER_HOUR
    )
    ip_quota.consume()
    invite = _get_valid_invite(normalize_invite_code(code))
    ip_quota.refund()
    if invite.household_id != user.household_id:
        _accept_invite(user, invite)


@transaction.atomic
def leave_household(*, user: User, take_own_food: bool) -> None:
    """Move `user` to a new household, unless it is already the only member."""
    source = _lock_own_household(user)
    if has_other_members(user):
        target = Household.objects.create()
        transfer_member(user=user, source=source, target=target, include_own_rows=take_own_food)


@transaction.atomic
def remove_member(*, user: User, member_id: UUID, take_own_food: bool) -> None:
    """Move `member_id` to a new household. Do nothing if it is not another member."""
    lock_household(household_id=user.household_id)
    # In order of ID, as a block between the two locks them.
    lock_users(user.id, member_id)
    source = _lock_own_household(user)
    owner, *other_members = list_members(source.id)
    if owner.id != user.id:
        raise ForbiddenError("household_owner_required", "Only the owner can remove a member.")
    if member := next((member for member in other_members if member.id == member_id), None):
        target = Household.objects.create(created_by_removal=True)
        transfer_member(user=member, source=source, target=target, include_own_rows=take_own_food)


@transaction.atomic
def detach_user(*, user: User) -> None:
    """Prepare `user` for deletion: afterwards it is alone in a household that nobody can join.

    Food, crops and the shopping list stay with the other members, if there are any.
    """
    leave_household(user=user, take_own_food=False)
    revoke_invite(user=user)


@transaction.atomic
def _accept_invite(user: User, invite: Invite) -> None:
    # A fixed order, so that two users who join each other's household cannot deadlock.
    for household_id in sorted([user.household_id, invite.household_id]):
        lock_household(household_id=household_id)
    source = _lock_own_household(user)
    # The code may have been revoked while this request waited for the locks.
    target = _get_valid_invite(invite.code).household
    _require_capacity(target)
    target.created_by_removal = False
    target.save(update_fields=["created_by_removal"])
    transfer_member(user=user, source=source, target=target, include_own_rows=True)


def _lock_own_household(user: User) -> Household:
    return lock_household(household_id=user.household_id, member_id=user.id)


def _get_valid_invite(code: str) -> Invite:
    invite = Invite.objects.filter(code=code).first()
    if invite is None:
        raise BadRequestError("invite_code_wrong", "No household has this invite code.")
    if invite.is_expired:
        raise BadRequestError("invite_code_expired", "The invite code has expired.")
    return invite


def _require_capacity(household: Household) -> None:
    if list_members(household.id).count() >= MAX_MEMBER_COUNT:
        raise ConflictError("household_full", f"The household has {MAX_MEMBER_COUNT} members.")
