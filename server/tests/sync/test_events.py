import socket
import time

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from crispin.accounts.sessions import start_session
from dev.factories.accounts import UserFactory
from dev.factories.sync import build_creation
from tests.sync.requests import list_outcomes, post_sync

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def member(user):
    return UserFactory(household=user.household)


@pytest.fixture
async def member_socket(member):
    credentials = await database_sync_to_async(start_session)(member)
    subprotocols = ["bearer", credentials.access_token]
    communicator = WebsocketCommunicator(application, "/events", subprotocols=subprotocols)
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect()


async def test_edit_tells_the_other_members_to_sync(client, member_socket):
    await database_sync_to_async(post_sync)(client, build_creation())

    assert await member_socket.receive_json_from(timeout=10) == {"topic": "sync"}


async def test_removal_closes_the_socket_of_the_member(client, member, member_socket):
    await database_sync_to_async(client.delete)(f"/household/members/{member.id}")

    message = await member_socket.receive_output(timeout=10)
    while message["type"] == "websocket.send":
        message = await member_socket.receive_output(timeout=10)
    assert message["type"] == "websocket.close"


def test_sync_does_not_wait_for_an_unresponsive_redis(client, settings):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        layer = settings.CHANNEL_LAYERS["default"]
        host = {
            "address": f"redis://127.0.0.1:{silent_server.getsockname()[1]}",
            "socket_timeout": 10,
        }
        settings.CHANNEL_LAYERS = {"default": layer | {"CONFIG": {"hosts": [host]}}}
        start_time = time.monotonic()

        body = post_sync(client, build_creation())

        assert list_outcomes(body) == ["applied"]
        assert time.monotonic() - start_time < 5
