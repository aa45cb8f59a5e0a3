from typing import Any
from uuid import UUID

from django.db import transaction

from crispin.accounts.email_codes import consume_email_code, verify_email_code
from crispin.accounts.models import User
from crispin.accounts.sessions import (
    Credentials,
    hash_sign_in_request,
    resume_sign_in,
    start_session,
)
from crispin.households.models import Household


def get_or_create_user(email: str) -> User:
    user, _ = User.objects.get_or_create(
        email=email, defaults={"household": Household.objects.create}
    )
    return user


def sign_in_with_code(*, email: str, code: str, request_id: UUID) -> Credentials:
    request_hash = hash_sign_in_request(request_id, f"{email}:{code}")
    if credentials := resume_sign_in(request_hash):
        return credentials
    email_code = verify_email_code(email=email, code=code)
    with transaction.atomic():
        consume_email_code(email_code)
        return start_session(get_or_create_user(email), request_hash)


def update_profile(*, user: User, values: dict[str, Any]) -> User:
    if "display_name" in values:
        values = {**values, "display_name_confirmed": True}
    for field_name, value in values.items():
        setattr(user, field_name, value)
    user.save(update_fields=values)
    return user
