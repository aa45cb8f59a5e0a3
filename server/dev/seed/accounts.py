from dataclasses import dataclass

from crispin.accounts.models import Butler, Role, User
from crispin.accounts.services import get_or_create_user, update_profile


@dataclass(frozen=True)
class SeedAccounts:
    """The accounts behind the test logins of the dev entry point."""

    owner: User
    neighbour: User
    moderator: User


def seed_accounts() -> SeedAccounts:
    return SeedAccounts(
        owner=create_account("Alex"),
        neighbour=create_account("Priya", butler_id=Butler.MABEL),
        moderator=create_account("Morgan", butler_id=Butler.OTTO, role=Role.MODERATOR),
    )


def create_account(display_name: str, **profile: str) -> User:
    user = get_or_create_user(f"{display_name.lower()}@example.com")
    return update_profile(
        user=user, values={"display_name": display_name, "onboarded": True, **profile}
    )
