"""Signs in with an Apple or Google identity."""

from dataclasses import dataclass

from crispin.accounts.apple import exchange_authorization_code
from crispin.accounts.email_codes import consume_email_code
from crispin.accounts.identity_tokens import Identity, verify_identity_token
from crispin.accounts.models import Provider, SocialAccount, User
from crispin.accounts.services import get_or_create_user
from crispin.accounts.sessions import Credentials, start_session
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
    authorization_code: str | None = None,
    code: str | None = None,
) -> Credentials | CodeChallenge:
    identity = verify_identity_token(provider=provider, id_token=id_token, nonce=nonce)
    is_linked = SocialAccount.objects.filter(provider=provider, subject=identity.subject).exists()
    if identity.email and not identity.is_email_trusted and not is_linked:
        if code is None:
            return CodeChallenge(identity.email)
        consume_email_code(email=identity.email, code=code)

    account, _ = SocialAccount.objects.get_or_create(
        provider=provider,
        subject=identity.subject,
        defaults={"user": lambda: _get_or_create_owner(identity)},
    )
    if provider == Provider.APPLE and authorization_code:
        refresh_token = exchange_authorization_code(authorization_code)
        account.apple_refresh_token = refresh_token or account.apple_refresh_token
        account.save(update_fields=["apple_refresh_token"])
    return start_session(account.user)


def _get_or_create_owner(identity: Identity) -> User:
    if identity.email:
        return get_or_create_user(identity.email)
    return User.objects.create(household=Household.objects.create())
