from typing import Any

from crispin.accounts.email_codes import consume_email_code
from crispin.accounts.models import User
from crispin.accounts.sessions import Credentials, start_session
from crispin.households.models import Household


def get_or_create_user(email: str) -> User:
    user, _ = User.objects.get_or_create(
        email=email, defaults={"household": Household.objects.create}
    )
    return user


def sign_in_with_code(*, email: str, code: str) -> Credentials:
    consume_email_code(email=email, code=code)
    return start_session(get_or_create_user(email))


def update_profile(*, user: User, values: dict[str, Any]) -> User:
    if "display_name" in values:
        values = {**values, "display_name_confirmed": True}
    for field_name, value in values.items():
        setattr(user, field_name, value)
    user.save(update_fields=values)
    return user
