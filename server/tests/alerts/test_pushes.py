from unittest.mock import patch

import pytest

from crispin.alerts.models import Alert, Digest
from crispin.alerts.services import mark_digests_read
from crispin.alerts.tasks import send_due_alerts
from dev.factories.inventory import IngredientFactory
from dev.factories.push import DeviceFactory
from dev.fakes.push import RecordingPushSender
from dev.outbox import list_messages
from tests.concurrency import run_concurrently
from tests.push_gateway import PushGateway


@pytest.fixture(autouse=True)
def due_ingredient(user):
    return IngredientFactory(owner=user, date_value="2027-03-11")


@pytest.fixture
def gateway_after_failed_run(httpserver, settings, device):
    gateway = PushGateway(httpserver, settings)
    httpserver.expect_oneshot_request("/api/push").respond_with_data(status=503)
    send_due_alerts()
    return gateway


def create_due_devices(count):
    devices = DeviceFactory.create_batch(count)
    for device in devices:
        IngredientFactory(owner=device.session.user, days_left=1)
    return devices


def test_inbox_fills_without_a_push_sender(settings, device):
    settings.PUSH_SENDER = None

    send_due_alerts()

    assert Digest.objects.count() == 1


def test_unreachable_sender_leaves_the_push_for_the_next_run(gateway_after_failed_run, run_job_at):
    run_job_at("2027-03-09T09:15Z", "2027-03-09T09:30Z")

    assert len(gateway_after_failed_run.sent_notifications) == 1


def test_push_is_not_retried_after_the_window(gateway_after_failed_run, run_job_at):
    run_job_at("2027-03-09T12:00Z")

    assert gateway_after_failed_run.sent_notifications == []


def test_push_is_not_retried_once_the_digest_is_read(gateway_after_failed_run, user, run_job_at):
    mark_digests_read(user=user)

    run_job_at("2027-03-09T09:15Z")

    assert gateway_after_failed_run.sent_notifications == []


def test_food_that_was_never_pushed_is_in_the_next_digest(gateway_after_failed_run, run_job_at):
    run_job_at("2027-03-10T09:00Z")

    [notification] = gateway_after_failed_run.sent_notifications
    assert "milk" in notification["message"]


def test_food_that_was_read_in_the_inbox_is_not_in_the_next_digest(
    gateway_after_failed_run, user, run_job_at
):
    mark_digests_read(user=user)

    run_job_at("2027-03-10T09:00Z")

    assert Digest.objects.count() == 1


def test_unexpected_sender_error_leaves_the_push_for_the_next_run(list_pushes, run_job_at):
    with patch.object(RecordingPushSender, "send", side_effect=ValueError):
        send_due_alerts()

    run_job_at("2027-03-09T09:15Z")

    assert len(list_pushes()) == 1


def test_worker_killed_while_storing_digests_loses_nothing(list_pushes, run_job_at):
    with (
        patch.object(Alert.objects, "bulk_create", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        send_due_alerts()

    run_job_at("2027-03-09T09:15Z")

    assert (len(list_pushes()), Alert.objects.count()) == (1, 1)


def test_next_run_takes_over_from_a_worker_killed_before_sending(list_pushes, run_job_at):
    with (
        patch("crispin.alerts.pushes.deliver_pushes", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        send_due_alerts()

    run_job_at("2027-03-09T09:15Z")

    assert len(list_pushes()) == 1


def test_worker_killed_during_a_send_neither_repeats_it_nor_drops_the_rest(
    device, monkeypatch, run_job_at
):
    monkeypatch.setattr("crispin.push.delivery.MAX_CONCURRENT_PUSHES", 1)
    devices = [device, *create_due_devices(2)]
    send_push = RecordingPushSender.send

    def send_push_and_exit(*args, **kwargs):
        send_push(*args, **kwargs)
        raise SystemExit

    with patch.object(RecordingPushSender, "send", send_push_and_exit), pytest.raises(SystemExit):
        send_due_alerts()
    run_job_at("2027-03-09T09:15Z")

    assert [len(list_messages(device.token)) for device in devices] == [1, 1, 1]


@pytest.mark.django_db(transaction=True)
def test_two_workers_send_each_user_one_push(monkeypatch):
    monkeypatch.setattr("crispin.alerts.services.USER_BATCH_SIZE", 3)
    monkeypatch.setattr("crispin.alerts.pushes.PUSH_BATCH_SIZE", 3)
    devices = create_due_devices(12)

    run_concurrently(send_due_alerts.run, send_due_alerts.run)

    assert [len(list_messages(device.token)) for device in devices] == [1] * 12
