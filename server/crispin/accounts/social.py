"""Signs in with an Apple or Google identity."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from crispin.accounts.apple import exchange_authorization_code
from crispin.accounts.email_codes import consume_email_code, verify_email_code
from crispin.accounts.identity_tokens import Identity, consume_identity_token, verify_identity_token
from crispin.accounts.models import Provider, SocialAccount, User
from crispin.accounts.services import get_or_create_user
from crispin.accounts.sessions import (
    Credentials,
    hash_sign_in_request,
    resume_sign_in,
    start_session,
)
from crispin.households.models import Household


@dataclass(frozen=True)
class CodeChallenge:
    """The user must repeat the sign-in with a code sent to `email`."""

    email: str


def sign_in_with_provider(
    *,
    provider: str,
    id_token: str,
    nonce: str,
    request_id: UUID,
    authorization_code: str | None = None,
    code: str | None = None,
) -> Credentials | CodeChallenge:
    identity = verify_identity_token(provider=provider, id_token=id_token, nonce=nonce)
    request_hash = hash_sign_in_request(request_id, id_token)
    if credentials := resume_sign_in(request_hash):
        return credentials

    email_code = None
    is_linked = SocialAccount.objects.filter(provider=provider, subject=identity.subject).exists()
    if identity.email and not identity.is_email_trusted and not is_linked:
        if code is None:
            return CodeChallenge(identity.email)
        email_code = verify_email_code(email=identity.email, code=code)

    with transaction.atomic():
        consume_identity_token(identity)
        if email_code:
            consume_email_code(email_code)
        account, _ = SocialAccount.objects.get_or_create(
            provider=provider,
            subject=identity.subject,
            defaults={"user": lambda: _get_or_create_owner(identity)},
        )
        credentials = start_session(account.user, request_hash)
    if provider == Provider.APPLE and authorization_code:
        _store_apple_refresh_token(account, authorization_code)
    return credentials


def _get_or_create_owner(identity: Identity) -> User:
    if identity.email:
        return get_or_create_user(identity.email)
    return User.objects.create(household=Household.objects.create())


def _store_apple_refresh_token(account: SocialAccount, authorization_code: str) -> None:
    if refresh_token := exchange_authorization_code(authorization_code):
        account.apple_refresh_token = refresh_token
        account.save(update_fields=["apple_refresh_token"])
