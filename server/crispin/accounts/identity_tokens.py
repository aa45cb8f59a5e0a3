"""Verifies the ID tokens of Apple and Google, and records their use."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Any

import jwt
from django.conf import settings
from django.utils.module_loading import import_string

from crispin.accounts.hashers import compute_keyed_hash
from crispin.accounts.models import Provider, UsedIdentityToken
from crispin.common.errors import BadRequestError, FieldError, ServiceUnavailableError

logger = logging.getLogger(__name__)

ISSUERS: dict[str, list[str]] = {
    Provider.APPLE: ["https://appleid.apple.com"],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class Identity:
    provider: str
    subject: str
    email: str | None
    # True if the provider vouches that the user still controls `email`.
    is_email_trusted: bool
    token_hash: str
    token_expires_at: datetime


def get_client_ids(provider: str) -> list[str]:
    """Return the accepted audiences. The list is empty if `provider` is not configured."""
    if provider == Provider.GOOGLE:
        return list(settings.GOOGLE_CLIENT_IDS)
    return [settings.APPLE_CLIENT_ID] if settings.APPLE_CLIENT_ID else []


def verify_identity_token(*, provider: str, id_token: str, nonce: str) -> Identity:
    client_ids = get_client_ids(provider)
    if not client_ids:
        raise BadRequestError("provider_not_configured", f"{provider} has no client ID.")
    try:
        claims = jwt.decode(
            id_token,
            import_string(settings.IDENTITY_KEY_LOADER)(provider, id_token),
            algorithms=["RS256"],
            audience=client_ids,
            issuer=ISSUERS[provider],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "nonce", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        logger.error("Fetching the keys of %s failed: %s", provider, error)
        message = f"The keys of {provider} are unavailable."
        raise ServiceUnavailableError("provider_unavailable", message) from error
    except jwt.PyJWTError as error:
        raise FieldError("idToken", "invalid", str(error)) from error
    if claims["nonce"] != nonce:
        raise FieldError("nonce", "invalid", "nonce differs from the token's claim.")

    # One signature has several base64 encodings, so only the signed text identifies a token.
    signed_text, _ = id_token.rsplit(".", 1)
    return Identity(
        provider=provider,
        subject=claims["sub"],
        email=claims.get("email", "").lower() or None,
        is_email_trusted=_is_email_trusted(provider, claims),
        token_hash=compute_keyed_hash("identity_token", signed_text),
        token_expires_at=datetime.fromtimestamp(claims["exp"] + CLOCK_SKEW_SECONDS, UTC),
    )


def consume_identity_token(identity: Identity) -> None:
    _, is_first_use = UsedIdentityToken.objects.get_or_create(
        token_hash=identity.token_hash, defaults={"expires_at": identity.token_expires_at}
    )
    if not is_first_use:
        raise BadRequestError("id_token_used", "idToken has already started a session.")


def fetch_signing_key(provider: str, id_token: str) -> jwt.PyJWK:
    is_google = provider == Provider.GOOGLE
    url = settings.GOOGLE_JWKS_URL if is_google else f"{settings.APPLE_AUTH_URL}/keys"
    return _get_key_client(url).get_signing_key_from_jwt(id_token)


@cache
def _get_key_client(url: str) -> jwt.PyJWKClient:
    """The client caches the key set and fetches it again when a token names an unknown key."""
    cooldown_seconds = settings.IDENTITY_KEY_REFETCH_SECONDS
    return jwt.PyJWKClient(url, timeout=5, cooldown_duration=cooldown_seconds)


def _is_email_trusted(provider: str, claims: dict[str, Any]) -> bool:
    # Apple sends this claim as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    if provider == Provider.APPLE:
        return is_verified
    # Google is authoritative only for Gmail and for Workspace domains (`hd`).
    return claims.get("email", "").endswith("@gmail.com") or (is_verified and "hd" in claims)
