"""A local key pair that stands in for Apple's and Google's."""

from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm

from crispin.accounts.identity_tokens import ISSUERS, get_client_ids

DEFAULT_KEY_ID = "local"


def sign_identity_token(provider: str, claims: dict[str, Any], key_id: str = DEFAULT_KEY_ID) -> str:
    default_claims = {
        "iss": ISSUERS[provider][0],
        "aud": get_client_ids(provider)[0],
        "exp": timezone.now() + timedelta(minutes=10),
    }
    key = jwt.Key.load(_get_private_key(key_id), "RS256")
    return jwt.encode(default_claims | claims, key, "RS256", headers={"kid": key_id})


def build_public_jwk(key_id: str = DEFAULT_KEY_ID) -> dict[str, Any]:
    jwk = RSAAlgorithm.to_jwk(_get_private_key(key_id).public_key(), as_dict=True)
    return {**jwk, "kid": key_id, "alg": "RS256", "use": "sig"}


def get_signing_key(provider: str, id_token: str) -> jwt.PyJWK:
    return jwt.PyJWK(build_public_jwk())


@cache
def _get_private_key(key_id: str) -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)
