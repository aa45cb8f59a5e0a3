"""Issues, verifies and refreshes the JWTs of a DeviceSession."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import cast
from uuid import UUID

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from crispin.accounts.hashers import compute_keyed_hash
from crispin.accounts.models import DeletedAccount, DeviceSession, User
from crispin.accounts.permissions import require_not_suspended
from crispin.accounts.suspended_identities import inherit_suspension
from crispin.common.errors import UnauthorizedError
from crispin.common.prepared_queries import Parameter, PreparedQuery, build_instances
from crispin.households.models import Household

SESSION_ID_CLAIM = "sid"
USER_ID_CLAIM = "sub"
SIGN_IN_RETRY_PERIOD = timedelta(minutes=10)
VERIFIED_TOKEN_CACHE_SIZE = 4096

# A sign-in that races with the deletion of its account can leave a session behind.
SESSION_QUERY = PreparedQuery(
    DeviceSession.objects.select_related("user__household").filter(
        id=Parameter("session_id"), user__deleted_at=None
    )
)


@dataclass(frozen=True)
class Credentials:
    access_token: str
    refresh_token: str
    profile: User


def start_session(user: User, request_hash: str | None = None) -> Credentials:
    inherit_suspension(user)
    # Deletion frees the address, so an inherited suspension blocks sharing but not the sign-in.
    if not user.is_suspension_inherited:
        require_not_suspended(user)
    return issue_credentials(DeviceSession.objects.create(user=user, request_hash=request_hash))


def hash_sign_in_request(request_id: UUID, credential: str) -> str:
    return compute_keyed_hash("sign_in_request", f"{request_id}:{credential}")


def resume_sign_in(request_hash: str) -> Credentials | None:
    """Return tokens for the session that the same request has just started, if there is one."""
    sessions = DeviceSession.objects.filter(created_at__gt=timezone.now() - SIGN_IN_RETRY_PERIOD)
    session = sessions.filter(request_hash=request_hash).first()
    return issue_credentials(session) if session else None


def refresh_session(refresh_token: str) -> Credentials:
    """Issue a new token pair.

    `refresh_token` stays valid until it expires, so a client whose response was lost can retry.
    """
    session = _load_session(RefreshToken, refresh_token)
    DeviceSession.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return issue_credentials(session)


def end_deleted_account_sessions(user: User) -> None:
    user.sessions.all().delete()
    DeletedAccount(user_id=user.id, expires_at=timezone.now() + RefreshToken.lifetime).save()


def authenticate_access_token(access_token: str) -> DeviceSession:
    return _load_session(AccessToken, access_token)


def issue_credentials(session: DeviceSession) -> Credentials:
    token = RefreshToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    token[USER_ID_CLAIM] = str(session.user_id)
    return Credentials(
        access_token=str(token.access_token), refresh_token=str(token), profile=session.user
    )


def _load_session(token_class: type[Token], encoded_token: str) -> DeviceSession:
    try:
        token = _verify_token(token_class, encoded_token)  # type: ignore[arg-type]
        token.check_exp(current_time=timezone.now())
        return _get_session(token[SESSION_ID_CLAIM])
    except TokenError as error:
        message = f"The {token_class.token_type} token is invalid or expired."
        raise UnauthorizedError("invalid_token", message) from error
    except DeviceSession.DoesNotExist as error:
        if DeletedAccount.objects.filter(user_id=token.get(USER_ID_CLAIM)).exists():
            raise UnauthorizedError("account_deleted", "The account is deleted.") from error
        raise UnauthorizedError("invalid_token", "The session has ended.") from error


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token_class: type[Token], encoded_token: str) -> Token:
    """A signature stays valid, but the caller must check expiry and revocation every time."""
    return token_class(encoded_token)  # type: ignore[arg-type]


def _get_session(session_id: str) -> DeviceSession:
    rows = SESSION_QUERY.fetch_rows(session_id=session_id)
    if not rows:
        raise DeviceSession.DoesNotExist
    session, user, household = build_instances(rows[0], DeviceSession, User, Household)
    session.user, user.household = user, household
    return cast(DeviceSession, session)
