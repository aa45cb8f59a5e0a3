"""Issues, verifies and refreshes the JWTs of a DeviceSession."""

from dataclasses import dataclass
from typing import cast

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from crispin.accounts.models import DeviceSession, User
from crispin.accounts.permissions import require_not_suspended
from crispin.common.compiled_queries import CompiledQuery, Parameter, build_instances
from crispin.common.errors import UnauthorizedError
from crispin.households.models import Household

SESSION_ID_CLAIM = "sid"

# A sign-in that races with the deletion of its account can leave a session behind.
SESSION_QUERY = CompiledQuery(
    DeviceSession.objects.select_related("user__household").filter(
        id=Parameter("session_id"), user__deleted_at=None
    )
)


@dataclass(frozen=True)
class Credentials:
    access_token: str
    refresh_token: str
    profile: User


def start_session(user: User) -> Credentials:
    require_not_suspended(user)
    return issue_credentials(DeviceSession.objects.create(user=user))


def refresh_session(refresh_token: str) -> Credentials:
    """Issue a new token pair.

    `refresh_token` stays valid until it expires, so a client whose response was lost can retry.
    """
    session = _load_session(RefreshToken, refresh_token)
    DeviceSession.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_credentials(session)


def authenticate_access_token(access_token: str) -> DeviceSession:
    return _load_session(AccessToken, access_token)


def issue_credentials(session: DeviceSession) -> Credentials:
    token = RefreshToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    return Credentials(
        access_token=str(token.access_token), refresh_token=str(token), profile=session.user
    )


def _load_session(token_class: type[Token], encoded_token: str) -> DeviceSession:
    try:
        token = token_class(encoded_token)  # type: ignore[arg-type]
        return _get_session(token[SESSION_ID_CLAIM])
    except (TokenError, DeviceSession.DoesNotExist) as error:
        raise UnauthorizedError(
            "invalid_token", f"The {token_class.token_type} token is invalid, expired or revoked."
        ) from error


def _get_session(session_id: str) -> DeviceSession:
    rows = SESSION_QUERY.fetch_rows(session_id=session_id)
    if not rows:
        raise DeviceSession.DoesNotExist
    session, user, household = build_instances(rows[0], DeviceSession, User, Household)
    session.user, user.household = user, household
    return cast(DeviceSession, session)
