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
OPTIONS = DeliveryOptions(Channel.ALERTS, "digest-1", EXPIRES_AT)


@pytest.fixture(autouse=True)
def gateway(httpserver, settings):
    return PushGateway(httpserver, settings)


@pytest.fixture
def device(user):
    return DeviceFactory(user=user)


def push_to_all_devices(push_count=1):
    """Return the pushes to retry."""
    push = Push(list(Device.objects.all()), "Title", "Body", DATA, OPTIONS)
    failed_pushes = []
    deliver_pushes([push] * push_count, on_failure=failed_pushes.append)
    return failed_pushes


def test_ios_payload_has_an_alert_and_its_data_under_body(gateway, device):
    push_to_all_devices()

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

    push_to_all_devices()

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


def test_request_carries_the_gateway_token(httpserver, settings, device):
    settings.PUSH_GATEWAY_TOKEN = "secret"

    push_to_all_devices()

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
def test_dead_token_is_removed(gateway, device, error):
    gateway.errors_by_token[device.token] = error

    push_to_all_devices()

    assert not Device.objects.exists()


@pytest.mark.parametrize("push_count", [1, 2])
def test_pushes_to_a_dead_token_are_not_retried(gateway, device, push_count):
    gateway.errors_by_token[device.token] = "Unregistered"

    assert push_to_all_devices(push_count) == []


@pytest.mark.parametrize("error", ["BadDeviceToken", "ServiceUnavailable", "max capacity reached"])
def test_other_failure_keeps_the_token_for_a_retry(gateway, device, error):
    gateway.errors_by_token[device.token] = error

    assert len(push_to_all_devices()) == 1
    assert Device.objects.exists()


@pytest.mark.parametrize(
    ("status", "body"),
    [
        pytest.param(502, "Bad Gateway", id="error status"),
        pytest.param(200, "<html></html>", id="not JSON"),
        pytest.param(200, '{"success": "ok", "counts": 0, "logs": []}', id="disabled platform"),
    ],
)
def test_response_without_a_sent_push_is_retried(httpserver, device, status, body):
    httpserver.expect_oneshot_request("/api/push").respond_with_data(body, status)

    assert len(push_to_all_devices()) == 1


def test_unreachable_gateway_is_retried(settings, device):
    settings.PUSH_GATEWAY_URL = f"http://127.0.0.1:{find_free_port()}"

    assert len(push_to_all_devices()) == 1


def test_user_is_not_retried_once_one_device_has_the_push(gateway, user, device):
    gateway.errors_by_token[DeviceFactory(user=user).token] = "ServiceUnavailable"

    assert push_to_all_devices() == []


def test_log_has_the_reason_without_the_token(gateway, device, caplog):
    gateway.errors_by_token[device.token] = f'Post "/3/device/{device.token}": timeout'

    push_to_all_devices()

    assert 'Post "/3/device/<token>": timeout' in caplog.text
