from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone
from hypothesis import given, strategies

from crispin.accounts.services import update_profile
from crispin.alerts.models import Alert, Digest
from crispin.alerts.selectors import list_due_user_ids
from crispin.alerts.tasks import send_due_alerts
from crispin.alerts.windows import find_open_window
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory


@pytest.mark.parametrize(
    ("time_zone", "alert_hour", "expected_start"),
    [
        ("Asia/Seoul", 8, "2027-03-08T23:00Z"),
        ("Asia/Kathmandu", 9, "2027-03-09T03:15Z"),
        ("America/New_York", 9, "2027-03-13T14:00Z"),
        ("America/New_York", 9, "2027-03-14T13:00Z"),
        pytest.param("America/New_York", 2, "2027-03-14T07:00Z", id="skipped hour"),
        pytest.param("America/New_York", 1, "2027-11-07T05:00Z", id="repeated hour"),
        pytest.param("UTC", 23, "2027-03-09T23:00Z", id="across midnight"),
    ],
)
def test_window_lasts_3_hours_from_the_local_alert_hour(time_zone, alert_hour, expected_start):
    def is_open_after(minutes):
        now = datetime.fromisoformat(expected_start) + timedelta(minutes=minutes)
        return find_open_window(time_zone=time_zone, alert_hour=alert_hour, now=now) is not None

    assert [is_open_after(minutes) for minutes in (-1, 0, 179, 180)] == [False, True, True, False]


@given(
    time_zone=strategies.timezone_keys(allow_prefix=False),
    alert_hour=strategies.integers(0, 23),
    day=strategies.dates(date(2027, 1, 1), date(2028, 12, 31)),
)
def test_every_local_date_has_12_runs_in_its_window(time_zone, alert_hour, day):
    midnight = datetime(day.year, day.month, day.day, tzinfo=ZoneInfo(time_zone)).astimezone(UTC)
    run_times = [midnight + timedelta(minutes=15 * index) for index in range(4 * 29)]

    windows = [
        find_open_window(time_zone=time_zone, alert_hour=alert_hour, now=now) for now in run_times
    ]

    assert sum(1 for window in windows if window and window.start_date == day) == 12


def test_today_is_the_users_local_date(db, run_job_at):
    user = UserFactory(time_zone="America/Los_Angeles", alert_hour=20)
    IngredientFactory(owner=user, date_value=date(2027, 3, 9))

    run_job_at("2027-03-10T04:00Z")

    assert Alert.objects.get().kind == "today"


def test_first_run_after_an_outage_sends_the_digest(user, list_pushes, run_job_at):
    IngredientFactory(owner=user, days_left=1)

    run_job_at("2027-03-09T11:45Z")

    assert len(list_pushes()) == 1


def test_midnight_in_a_window_does_not_announce_the_next_day(db, run_job_at):
    IngredientFactory(owner=UserFactory(alert_hour=23), days_left=3)

    run_job_at("2027-03-09T23:00Z", "2027-03-10T00:00Z")

    assert not Digest.objects.exists()


def test_digest_delayed_past_midnight_is_worded_for_the_new_date(db, run_job_at):
    IngredientFactory(owner=UserFactory(alert_hour=23), days_left=0)

    run_job_at("2027-03-10T00:30Z")

    assert Alert.objects.get().kind == "expired"


def test_moving_the_alert_hour_sends_no_second_digest(user, list_pushes, run_job_at):
    IngredientFactory(owner=user, days_left=1)
    send_due_alerts()
    IngredientFactory(owner=user, days_left=1)
    update_profile(user=user, values={"alert_hour": 18})

    run_job_at("2027-03-09T18:00Z")

    assert len(list_pushes()) == 1


def test_only_due_users_are_loaded(user):
    UserFactory(alert_hour=10)
    UserFactory(time_zone="Asia/Seoul")

    assert [user_ids for _, user_ids in list_due_user_ids(timezone.now())] == [[user.id]]


def test_users_are_handled_in_batches(db, django_assert_max_num_queries):
    IngredientFactory.create_batch(30, days_left=1)

    with django_assert_max_num_queries(25):
        send_due_alerts()
