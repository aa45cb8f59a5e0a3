from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from crispin.accounts.sessions import start_session
from crispin.realtime.events import Topic, disconnect_user, publish_to_household, publish_to_users
from dev.factories.accounts import HouseholdFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def access_token(user):
    return start_session(user).access_token


@pytest.fixture
async def socket(access_token):
    communicator = WebsocketCommunicator(application, "/events", None, ["bearer", access_token])
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect()


async def test_handshake_with_an_invalid_token_is_rejected():
    communicator = WebsocketCommunicator(application, "/events", None, ["bearer", "invalid"])

    is_connected, _ = await communicator.connect(timeout=10)

    assert not is_connected


async def test_user_event_is_delivered(socket, user):
    await database_sync_to_async(publish_to_users)([user.id], Topic.CHAT)

    assert await socket.receive_json_from(timeout=10) == {"topic": "chat"}


async def test_event_of_another_household_is_not_delivered(socket, user):
    other_household = await database_sync_to_async(HouseholdFactory)()

    await database_sync_to_async(publish_to_household)(other_household.id, Topic.HOUSEHOLD)
    await database_sync_to_async(publish_to_household)(user.household_id, Topic.SYNC)

    assert await socket.receive_json_from(timeout=10) == {"topic": "sync"}


async def test_disconnect_user_closes_the_socket(socket, user):
    await database_sync_to_async(disconnect_user)(user.id)

    assert (await socket.receive_output(timeout=10))["type"] == "websocket.close"


async def test_no_event_follows_the_close_frame(socket, user):
    await database_sync_to_async(disconnect_user)(user.id)
    await socket.receive_output(timeout=10)

    await database_sync_to_async(publish_to_users)([user.id], Topic.CHAT)

    assert await socket.receive_nothing(timeout=1)


async def test_frames_from_the_client_are_ignored(socket, user):
    await socket.send_to(text_data="not JSON")

    await database_sync_to_async(publish_to_users)([user.id], Topic.CHAT)

    assert await socket.receive_json_from(timeout=10) == {"topic": "chat"}


async def test_socket_closes_after_the_token_lifetime(access_token, monkeypatch):
    monkeypatch.setattr(AccessToken, "lifetime", timedelta(0))
    communicator = WebsocketCommunicator(application, "/events", None, ["bearer", access_token])

    assert (await communicator.receive_output(timeout=10))["type"] == "websocket.close"
