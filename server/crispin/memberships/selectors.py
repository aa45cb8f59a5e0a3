from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from crispin.accounts.models import User
from crispin.memberships.models import MAX_MEMBER_COUNT, Invite


@dataclass(frozen=True)
class HouseholdDetails:
    id: UUID
    owner_id: UUID
    members: list[User]
    invite: Invite | None
    max_member_count: int = MAX_MEMBER_COUNT


def list_members(household_id: UUID) -> QuerySet[User]:
    """Return the members in order of joining. The first is the owner."""
    return User.objects.filter(household_id=household_id).order_by("joined_household_at", "id")


def has_other_members(user: User) -> bool:
    return list_members(user.household_id).exclude(id=user.id).exists()


def find_valid_invite(household_id: UUID) -> Invite | None:
    invite = Invite.objects.filter(household_id=household_id).first()
    return None if invite is None or invite.is_expired else invite


def get_household_details(user: User) -> HouseholdDetails:
    # The list is empty if another device moved `user` after this request was authenticated.
    members = list(list_members(user.household_id)) or [user]
    return HouseholdDetails(
        id=user.household_id,
        owner_id=members[0].id,
        members=members,
        invite=find_valid_invite(user.household_id),
    )
