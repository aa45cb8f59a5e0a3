from datetime import timedelta

import pytest
from django.utils import timezone

from crispin.accounts.models import DeviceSession
from crispin.accounts.sessions import authenticate_access_token, start_session
from crispin.accounts.tasks import purge_expired_credentials
from tests.clients import create_client, get_error


@pytest.fixture
def credentials(user):
    return start_session(user)


def refresh_tokens(refresh_token):
    return create_client(None).post("/auth/refresh", {"refreshToken": refresh_token})


def get_profile(access_token):
    return create_client(None).get("/me", headers={"Authorization": f"Bearer {access_token}"})


def sign_out(access_token):
    create_client(None).post("/auth/sign-out", headers={"Authorization": f"Bearer {access_token}"})


def test_request_without_a_token_is_unauthorized(anonymous_client):
    assert get_error(anonymous_client.get("/me")) == (401, "not_authenticated")


def test_expired_access_token_is_unauthorized(credentials, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    assert get_error(get_profile(credentials.access_token)) == (401, "invalid_token")


def test_access_token_expires_after_it_was_accepted(credentials, time_machine):
    get_profile(credentials.access_token)
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    assert get_error(get_profile(credentials.access_token)) == (401, "invalid_token")


def test_used_refresh_token_is_not_accepted_as_an_access_token(credentials):
    refresh_tokens(credentials.refresh_token)

    assert get_error(get_profile(credentials.refresh_token)) == (401, "invalid_token")


def test_refresh_token_is_not_accepted_as_an_access_token(credentials):
    assert get_error(get_profile(credentials.refresh_token)) == (401, "invalid_token")


def test_refresh_returns_a_valid_access_token(credentials):
    access_token = refresh_tokens(credentials.refresh_token).json()["accessToken"]

    assert get_profile(access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(credentials):
    refresh_tokens(credentials.refresh_token)

    assert refresh_tokens(credentials.refresh_token).status_code == 200


def test_sign_out_revokes_both_tokens(credentials):
    sign_out(credentials.access_token)

    assert get_error(get_profile(credentials.access_token)) == (401, "invalid_token")
    assert get_error(refresh_tokens(credentials.refresh_token)) == (401, "invalid_token")


def test_sign_out_leaves_other_devices_signed_in(credentials, client):
    sign_out(credentials.access_token)

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize(("idle_days", "expected_count"), [(179, 1), (181, 0)])
def test_session_is_purged_after_its_refresh_token_expires(
    credentials, time_machine, idle_days, expected_count
):
    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    purge_expired_credentials()

    assert DeviceSession.objects.count() == expected_count


def test_authentication_loads_the_same_values_as_the_orm(user, django_assert_num_queries):
    access_token = start_session(user).access_token

    with django_assert_num_queries(1):
        session = authenticate_access_token(access_token)
        instances = [session, session.user, session.user.household]

    for instance in instances:
        assert type(instance).objects.values().get().items() <= vars(instance).items()
