"""Obtains and revokes Apple's refresh token. Apple requires revocation on account deletion."""

import logging
from datetime import timedelta

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from crispin.common.database import release_connection

logger = logging.getLogger(__name__)

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def exchange_authorization_code(authorization_code: str) -> str | None:
    """Return the refresh token, or None on failure, which does not prevent the sign-in."""
    response = _post_form("token", {"grant_type": "authorization_code", "code": authorization_code})
    return str(response.json()["refresh_token"]) if response else None


def revoke_refresh_token(refresh_token: str) -> bool:
    """Return whether Apple confirmed the revocation."""
    return bool(_post_form("revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}))


def _post_form(endpoint: str, fields: dict[str, str]) -> httpx.Response | None:
    data = {"client_id": settings.APPLE_CLIENT_ID, "client_secret": _sign_client_secret(), **fields}
    release_connection()
    try:
        return httpx.post(f"{settings.APPLE_AUTH_URL}/{endpoint}", data=data).raise_for_status()
    except httpx.HTTPError as error:
        logger.warning("The request to Apple's %s endpoint failed: %s", endpoint, error)
        return None


def _sign_client_secret() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": "https://appleid.apple.com",
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APPLE_KEY_ID})
