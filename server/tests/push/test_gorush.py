import json
from datetime import UTC, datetime, timedelta

import pytest

from crispin.push.delivery import Push, deliver_pushes
from crispin.push.models import Device
from crispin.push.sender import Channel, DeliveryOptions
from dev.factories.push import DeviceFactory
from dev.processes import find_free_port
from tests.push_gateway import PushGateway

EXPIRES_AT = datetime(2027, 3, 9, 12, tzinfo=UTC)
DATA = {"route": "Digest", "params": {"localDate": "2027-03-09"}}
PUSH = Push("Title", "Body", DATA, DeliveryOptions(Channel.ALERTS, "digest-1", EXPIRES_AT))


@pytest.fixture(autouse=True)
def gateway(httpserver, settings):
    return PushGateway(httpserver, settings)


@pytest.fixture
def device(user):
    return DeviceFactory(user=user)


def test_ios_payload_has_an_alert_and_its_data_under_body(gateway, user, device):
    deliver_pushes({user.id: PUSH})

    assert gateway.sent_notifications == [
        {
            "tokens": [device.token],
            "platform": 1,
            "priority": "high",
            "topic": "app.crispin",
            "push_type": "alert",
            "title": "Title",
            "message": "Body",
            "sound": "default",
            "thread-id": "alerts",
            "collapse_id": "digest-1",
            "expiration": EXPIRES_AT.timestamp(),
            "data": {"body": DATA},
        }
    ]


def test_android_payload_is_data_only(gateway, user, time_machine):
    time_machine.move_to(EXPIRES_AT - timedelta(hours=1), tick=False)
    device = DeviceFactory(user=user, platform="android")

    deliver_pushes({user.id: PUSH})

    assert gateway.sent_notifications == [
        {
            "tokens": [device.token],
            "platform": 2,
            "priority": "high",
            "android": {"ttl": "3600s"},
            "data": {
                "title": "Title",
                "message": "Body",
                "body": json.dumps(DATA),
                "channelId": "alerts",
                "tag": "digest-1",
            },
        }
    ]


def test_request_carries_the_gateway_token(httpserver, settings, user, device):
    settings.PUSH_GATEWAY_TOKEN = "secret"

    deliver_pushes({user.id: PUSH})

    [(request, _)] = httpserver.log
    assert request.headers["Authorization"] == "Bearer secret"


@pytest.mark.parametrize(
    "error",
    [
        "Unregistered",
        "ExpiredToken",
        "NotRegistered",
        "Requested entity was not found.",
        "The registration token is not a valid FCM registration token",
    ],
)
def test_dead_token_is_removed_and_not_retried(gateway, user, device, error):
    gateway.errors_by_token[device.token] = error

    assert deliver_pushes({user.id: PUSH}) == set()
    assert not Device.objects.exists()


@pytest.mark.parametrize("error", ["BadDeviceToken", "ServiceUnavailable", "max capacity reached"])
def test_other_failure_keeps_the_token_for_a_retry(gateway, user, device, error):
    gateway.errors_by_token[device.token] = error

    assert deliver_pushes({user.id: PUSH}) == {user.id}
    assert Device.objects.exists()


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(502, "Bad Gateway", id="error status"),
        pytest.param(200, "<html></html>", id="not JSON"),
        pytest.param(200, '{"success": "ok", "counts": 0, "logs": []}', id="disabled platform"),
    ],
)
def test_response_without_a_sent_push_is_retried(httpserver, user, device, status, body):
    httpserver.expect_oneshot_request("/api/push").respond_with_data(body, status)

    assert deliver_pushes({user.id: PUSH}) == {user.id}


def test_unreachable_gateway_is_retried(settings, user, device):
    settings.PUSH_GATEWAY_URL = f"http://127.0.0.1:{find_free_port()}"

    assert deliver_pushes({user.id: PUSH}) == {user.id}


def test_user_is_not_retried_once_one_device_has_the_push(gateway, user, device):
    gateway.errors_by_token[DeviceFactory(user=user).token] = "ServiceUnavailable"

    assert deliver_pushes({user.id: PUSH}) == set()


def test_log_has_the_reason_without_the_token(gateway, user, device, caplog):
    gateway.errors_by_token[device.token] = f'Post "/3/device/{device.token}": timeout'

    deliver_pushes({user.id: PUSH})

    assert 'Post "/3/device/<token>": timeout' in caplog.text
