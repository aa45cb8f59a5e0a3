from unittest.mock import Mock

from kombu.exceptions import OperationalError

from crispin.push.services import notify_user
from crispin.push.tasks import send_push
from dev.factories.push import DeviceFactory
from dev.outbox import list_messages

MESSAGE = {"title": "Priya", "body": "New message", "data": {"route": "Chat"}}


def test_every_device_of_the_user_gets_the_push(user, django_capture_on_commit_callbacks):
    devices = [*DeviceFactory.create_batch(2, user=user), DeviceFactory()]

    with django_capture_on_commit_callbacks(execute=True):
        notify_user(user_id=user.id, **MESSAGE)

    assert [len(list_messages(device.token)) for device in devices] == [1, 1, 0]


def test_nothing_is_sent_before_the_commit(user):
    device = DeviceFactory(user=user)

    notify_user(user_id=user.id, **MESSAGE)

    assert list_messages(device.token) == []


def test_broker_outage_is_only_logged(
    user, monkeypatch, caplog, django_capture_on_commit_callbacks
):
    DeviceFactory(user=user)
    monkeypatch.setattr(
        send_push, "delay", Mock(side_effect=OperationalError("Connection refused"))
    )

    with django_capture_on_commit_callbacks(execute=True):
        notify_user(user_id=user.id, **MESSAGE)

    assert "Connection refused" in caplog.text
