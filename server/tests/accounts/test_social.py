import json
import re
import uuid
from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import patch

import jwt
import pytest
from django.core import mail
from django.utils import timezone

from crispin.accounts.models import AccountStatus, DeviceSession, UsedIdentityToken, User
from crispin.accounts.tasks import purge_expired_credentials
from crispin.moderation.services import apply_action
from dev.factories.accounts import UserFactory
from dev.fakes.identity import build_public_jwk, sign_identity_token
from dev.processes import LOOPBACK_ADDRESS, find_free_port
from tests.clients import create_client, get_error
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

CLAIMS = {"sub": "subject", "nonce": "nonce", "email": "alex@gmail.com", "email_verified": True}


@pytest.fixture(autouse=True)
def published_keys(settings, httpserver):
    """The key set that both providers serve. Its URL is unique, so that no test finds it cached."""
    keys = [build_public_jwk()]
    base_path = f"/{uuid.uuid4()}"
    httpserver.expect_request(f"{base_path}/keys").respond_with_handler(
        lambda request: json.dumps({"keys": keys})
    )
    settings.IDENTITY_KEY_LOADER = "crispin.accounts.identity_tokens.fetch_signing_key"
    settings.IDENTITY_KEY_REFETCH_SECONDS = 0
    settings.APPLE_AUTH_URL = httpserver.url_for(base_path)
    settings.GOOGLE_JWKS_URL = httpserver.url_for(f"{base_path}/keys")
    return keys


@pytest.fixture
def id_token():
    return sign_identity_token("google", CLAIMS)


def post_token(provider, id_token, **fields):
    body = {"provider": provider, "idToken": id_token, "nonce": "nonce", **fields}
    return create_client(None).post("/auth/social", body)


def sign_in(provider="google", **claims):
    return post_token(provider, sign_identity_token(provider, CLAIMS | claims))


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_valid_token_creates_an_account(provider):
    assert sign_in(provider).json()["profile"]["email"] == "alex@gmail.com"


def test_account_is_identified_by_subject_after_the_address_changes():
    user_id = sign_in().json()["profile"]["id"]

    assert sign_in(email="renamed@gmail.com").json()["profile"]["id"] == user_id


def test_token_without_an_address_creates_an_account_without_one():
    assert sign_in("apple", email="").json()["profile"]["email"] is None


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email": "alex@example.com", "email_verified": "true"}),
        ("google", {"email": "alex@gmail.com"}),
        ("google", {"email": "alex@example.com", "hd": "example.com"}),
    ],
)
def test_trusted_address_links_to_the_existing_account(provider, claims):
    user = UserFactory(email=claims["email"])

    assert sign_in(provider, **claims).json()["profile"]["id"] == str(user.id)


@pytest.mark.parametrize(("provider", "email_verified"), [("apple", "false"), ("google", True)])
def test_untrusted_address_requires_an_email_code(provider, email_verified):
    response = sign_in(provider, email="alex@example.com", email_verified=email_verified)

    assert (response.status_code, response.json()) == (202, {"email": "alex@example.com"})


def test_untrusted_address_links_after_an_email_code(user, anonymous_client):
    anonymous_client.post("/auth/code", {"email": user.email})
    code = re.search(r"\d{6}", mail.outbox[0].subject).group()
    id_token = sign_identity_token("google", CLAIMS | {"email": user.email})

    assert post_token("google", id_token, code=code).json()["profile"]["id"] == str(user.id)


def test_untrusted_address_is_not_linked_with_an_unsent_code(user):
    id_token = sign_identity_token("google", CLAIMS | {"email": user.email})

    assert get_error(post_token("google", id_token, code="123456")) == (400, "code_expired")


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"iss": "https://appleid.apple.com"}, id="issuer"),
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"exp": datetime(2020, 1, 1, tzinfo=UTC)}, id="expiry"),
        pytest.param({"sub": None}, id="subject"),
    ],
)
def test_token_with_an_invalid_claim_is_rejected(claims):
    assert sign_in(**claims).json()["fields"] == {"idToken": "invalid"}


def test_token_with_another_nonce_is_rejected():
    assert sign_in(nonce="another").json()["fields"] == {"nonce": "invalid"}


def test_used_token_is_rejected(id_token):
    post_token("google", id_token)

    assert get_error(post_token("google", id_token)) == (400, "id_token_used")


def test_used_token_with_a_padded_signature_is_rejected(id_token):
    post_token("google", id_token)

    assert post_token("google", f"{id_token}==").status_code == 400


@pytest.mark.django_db(transaction=True)
def test_token_signs_in_only_one_of_two_concurrent_requests(id_token):
    send_request = partial(post_token, "google", id_token)

    responses = run_concurrently(send_request, send_request)

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_retry_after_a_lost_response_gets_the_same_session(id_token):
    request_id = uuid.uuid4()
    post_token("google", id_token, requestId=request_id)

    response = post_token("google", id_token, requestId=request_id)

    assert (response.status_code, DeviceSession.objects.count()) == (200, 1)


def test_retry_does_not_restore_a_session_that_has_ended(id_token):
    request_id = uuid.uuid4()
    post_token("google", id_token, requestId=request_id)
    DeviceSession.objects.all().delete()

    assert post_token("google", id_token, requestId=request_id).status_code == 400


def test_server_error_does_not_consume_the_token(id_token):
    with (
        patch("crispin.accounts.social.start_session", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        post_token("google", id_token)

    assert post_token("google", id_token).status_code == 200


@pytest.mark.parametrize(("seconds_past_expiry", "expected_count"), [(20, 1), (40, 0)])
def test_record_of_use_is_purged_after_the_clock_skew(
    time_machine, seconds_past_expiry, expected_count
):
    expires_at = timezone.now() + timedelta(minutes=5)
    sign_in(exp=expires_at)
    time_machine.move_to(expires_at + timedelta(seconds=seconds_past_expiry))

    purge_expired_credentials()

    assert UsedIdentityToken.objects.count() == expected_count


def test_malformed_token_is_rejected():
    assert post_token("google", "malformed").json()["fields"] == {"idToken": "invalid"}


def test_token_with_an_invalid_signature_is_rejected(published_keys):
    published_keys[0] = build_public_jwk("rotated") | {"kid": "local"}

    assert sign_in().json()["fields"] == {"idToken": "invalid"}


def test_unsigned_token_is_rejected():
    payload = sign_identity_token("google", CLAIMS).split(".")[1]
    header = jwt.utils.base64url_encode(b'{"alg":"none","kid":"local"}').decode()

    assert post_token("google", f"{header}.{payload}.").json()["fields"] == {"idToken": "invalid"}


def test_token_with_an_unpublished_key_is_rejected():
    id_token = sign_identity_token("google", CLAIMS, key_id="rotated")

    assert post_token("google", id_token).json()["fields"] == {"idToken": "invalid"}


def test_rotated_key_is_fetched(published_keys):
    sign_in()
    published_keys[0] = build_public_jwk("rotated")

    response = post_token("google", sign_identity_token("google", CLAIMS, key_id="rotated"))

    assert response.status_code == 200


def test_unreachable_provider_is_reported(settings):
    settings.GOOGLE_JWKS_URL = f"http://{LOOPBACK_ADDRESS}:{find_free_port()}/keys"

    assert get_error(sign_in()) == (503, "provider_unavailable")


def test_suspended_account_cannot_sign_in():
    UserFactory(email=CLAIMS["email"], status=AccountStatus.SUSPENDED)

    assert get_error(sign_in()) == (403, "account_suspended")


@pytest.fixture
def deleted_suspended_user(user, client):
    user.social_accounts.create(provider="google", subject=CLAIMS["sub"])
    User.objects.update(status=AccountStatus.SUSPENDED)
    client.delete("/me")
    return user


def test_suspension_outlasts_deletion_under_a_new_address(deleted_suspended_user):
    assert sign_in(email="renamed@gmail.com").json()["profile"]["status"] == "suspended"


def test_lifted_suspension_is_not_inherited_again_through_another_identity(deleted_suspended_user):
    email = deleted_suspended_user.email
    user_id = sign_in("apple", sub="other", email=email).json()["profile"]["id"]
    apply_action(
        moderator=UserFactory(), action="lift_suspension", target_type="user", target_id=user_id
    )

    profile = sign_in(email=email, hd="example.com").json()["profile"]

    assert (profile["id"], profile["status"]) == (user_id, "active")


def test_unconfigured_provider_is_not_listed(anonymous_client, settings):
    settings.APPLE_CLIENT_ID = ""

    assert anonymous_client.get("/auth/providers").json() == {"providers": ["google"]}
