"""Runs all periodic tasks together for several days, from the schedule that celery-beat reads."""

from datetime import timedelta

import pytest
from django.utils import timezone

from config.celery import PERIODIC_TASKS, app
from crispin.accounts.models import User
from crispin.alerts.models import Alert
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.scans import ScanJobFactory
from dev.factories.sharing import RequestFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def start_before_daylight_saving_time(time_machine):
    """Los Angeles moves from UTC-8 to UTC-7 on 14 March."""
    time_machine.move_to("2027-03-12T12:00Z", tick=False)


@pytest.fixture
def run_schedule(time_machine):
    """Run each task only at its first minute of each hour, which keeps the tests short."""
    app.loader.import_default_modules()
    entries = sorted(PERIODIC_TASKS.items(), key=lambda entry: min(entry[1].minute))

    def run_tasks(*, day_count):
        start_time = timezone.now()
        for hour_index in range(24 * day_count):
            hour_start = start_time + timedelta(hours=hour_index)
            for task_name, schedule in entries:
                if hour_start.hour in schedule.hour:
                    time_machine.move_to(hour_start.replace(minute=min(schedule.minute)))
                    app.tasks[task_name]()

    return run_tasks


def test_ingredient_gets_each_alert_once_at_the_local_alert_hour(run_schedule):
    IngredientFactory(owner=UserFactory(time_zone="America/Los_Angeles"), days_left=2)

    run_schedule(day_count=5)

    alerts = Alert.objects.order_by("digest__sent_at").values_list("kind", "digest__sent_at")
    assert [(kind, sent_at.isoformat()) for kind, sent_at in alerts] == [
        ("soon", "2027-03-12T17:00:00+00:00"),
        ("today", "2027-03-14T16:00:00+00:00"),
        ("expired", "2027-03-15T16:00:00+00:00"),
    ]


def test_uncollected_reservation_expires(run_schedule):
    request = RequestFactory(is_accepted=True)

    run_schedule(day_count=2)

    request.refresh_from_db()
    assert (request.listing.state, request.state) == ("expired", "declined")


def test_file_of_a_scanned_photo_is_deleted(run_schedule):
    file = ScanJobFactory().photo.file

    run_schedule(day_count=2)

    assert not file.storage.exists(file.name)


def test_deleted_account_is_purged(client, run_schedule):
    client.delete("/me")

    run_schedule(day_count=1)

    assert not User.objects.exists()
