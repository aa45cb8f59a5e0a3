from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.utils import timezone

from crispin.accounts.models import User
from crispin.privacy.tasks import purge_deleted_accounts
from dev.fakes.identity import sign_identity_token


@pytest.fixture(autouse=True)
def delete_apple_account(anonymous_client, settings, httpserver):
    key = ec.generate_private_key(ec.SECP256R1())
    pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    settings.APPLE_PRIVATE_KEY = pem.decode()
    settings.APPLE_AUTH_URL = httpserver.url_for("/auth")
    httpserver.expect_request("/auth/token").respond_with_json({"refresh_token": "apple-token"})

    id_token = sign_identity_token("apple", {"sub": "subject", "nonce": "nonce"})
    body = {"provider": "apple", "idToken": id_token, "nonce": "nonce", "authorizationCode": "code"}
    access_token = anonymous_client.post("/auth/social", body).json()["accessToken"]
    anonymous_client.delete("/me", headers={"Authorization": f"Bearer {access_token}"})


def test_purge_revokes_the_apple_token(httpserver):
    httpserver.expect_request("/auth/revoke").respond_with_data()

    purge_deleted_accounts()

    request, _ = httpserver.log[-1]
    assert (request.path, request.form["token"]) == ("/auth/revoke", "apple-token")


@pytest.mark.parametrize(("elapsed_days", "expected_user_count"), [(6, 1), (8, 0)])
def test_purge_waits_at_most_a_week_for_apple(
    httpserver, time_machine, elapsed_days, expected_user_count
):
    httpserver.expect_request("/auth/revoke").respond_with_data(status=503)
    time_machine.move_to(timezone.now() + timedelta(days=elapsed_days))

    purge_deleted_accounts()

    assert User.objects.count() == expected_user_count
