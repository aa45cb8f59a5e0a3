from crispin.push.services import UserMessage, notify_users
from dev.factories.push import DeviceFactory
from dev.outbox import list_messages

MESSAGE = {"title": "Priya", "body": "New message", "data": {"route": "Chat"}}


def test_every_device_of_the_user_gets_the_push(user, django_capture_on_commit_callbacks):
    devices = [*DeviceFactory.create_batch(2, user=user), DeviceFactory()]

    with django_capture_on_commit_callbacks(execute=True):
        notify_users([UserMessage(user.id, **MESSAGE)])

    assert [len(list_messages(device.token)) for device in devices] == [1, 1, 0]


def test_nothing_is_sent_before_the_commit(user):
    device = DeviceFactory(user=user)

    notify_users([UserMessage(user.id, **MESSAGE)])

    assert list_messages(device.token) == []
