import pytest

from crispin.push.export import export_user_data
from crispin.push.models import Device
from dev.factories.accounts import UserFactory
from tests.clients import create_client
from tests.concurrency import run_concurrently

TOKEN = "a" * 64


def register_token(client, token=TOKEN, platform="ios"):
    return client.put("/me/device", {"token": token, "platform": platform})


def test_push_is_enabled_with_a_sender(client):
    assert register_token(client).json() == {"pushEnabled": True}


def test_push_is_disabled_without_a_sender(client, settings):
    settings.PUSH_SENDER = None

    assert register_token(client).json() == {"pushEnabled": False}


def test_push_is_disabled_for_a_platform_that_the_gateway_lacks(client, settings):
    settings.PUSH_PLATFORMS = ["ios"]

    assert register_token(client, platform="android").json() == {"pushEnabled": False}


def test_rotated_token_replaces_the_previous_one(client):
    register_token(client)

    register_token(client, token="b" * 64)

    assert Device.objects.get().token == "b" * 64


def test_token_moves_to_the_account_that_registered_it_last(client):
    next_user = UserFactory()
    register_token(client)

    register_token(create_client(next_user))

    assert Device.objects.get().session.user == next_user


def test_signing_out_removes_the_token(client):
    register_token(client)

    client.post("/auth/sign-out")

    assert not Device.objects.exists()


@pytest.mark.parametrize(
    ("token", "expected_code"),
    [
        ("short", "min_length"),
        ("a" * 1025, "max_length"),
        ("not a token, but a sentence", "invalid"),
    ],
)
def test_malformed_token_names_its_field(client, token, expected_code):
    response = register_token(client, token)

    assert (response.status_code, response.json()["fields"]) == (400, {"token": expected_code})


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_leave_one_device():
    first_client, second_client = create_client(UserFactory()), create_client(UserFactory())

    run_concurrently(lambda: register_token(first_client), lambda: register_token(second_client))

    assert Device.objects.count() == 1


def test_export_lists_the_token(client, user):
    register_token(client)

    assert [device["token"] for device in export_user_data(user)["pushDevices"]] == [TOKEN]
