import pytest

from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from tests.clients import create_client

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def start_on_a_wednesday(time_machine):
    time_machine.move_to("2027-03-17T12:00Z")


def get_summary(user):
    return create_client(user).get("/history/summary").json()


def discard_foods(user, *names, **fields):
    for name in names:
        IngredientFactory(owner=user, name=name, status="discarded", **fields)


def list_most_discarded(user):
    foods = get_summary(user)["mostDiscarded"]
    return [(food["name"].lower(), food["discardedCount"]) for food in foods]


def test_used_and_shared_food_counts_as_saved(user):
    for status in ("used", "used", "shared", "discarded"):
        IngredientFactory(owner=user, status=status)

    summary = get_summary(user)

    assert summary["counts"] == {"used": 2, "shared": 1, "discarded": 1}
    assert summary["savedPercent"] == 75


def test_saved_share_is_null_without_history(user):
    IngredientFactory(owner=user)

    assert get_summary(user)["savedPercent"] is None


@pytest.mark.parametrize("fields", [{"deleted": True}, {"status_changed_at": "2027-02-07T23:59Z"}])
def test_deleted_rows_and_rows_before_the_six_weeks_count_nowhere(user, fields):
    empty_summary = get_summary(user)

    discard_foods(user, "Ham", "Ham", **fields)

    assert get_summary(user) == empty_summary


def test_chart_has_six_weeks_including_empty_ones(user):
    discard_foods(user, "Ham", status_changed_at="2027-02-08T00:00Z")
    discard_foods(user, "Ham", "Rice")

    assert [week["discardedCount"] for week in get_summary(user)["weeks"]] == [1, 0, 0, 0, 0, 2]


@pytest.mark.parametrize(
    ("time_zone", "timestamp", "expected_week"),
    [
        ("Asia/Seoul", "2027-03-14T15:00Z", "2027-03-15"),
        ("America/New_York", "2027-03-08T04:30Z", "2027-03-01"),
        pytest.param("America/New_York", "2027-03-15T04:30Z", "2027-03-15", id="daylight saving"),
    ],
)
def test_week_starts_at_local_midnight_on_monday(time_zone, timestamp, expected_week):
    user = UserFactory(time_zone=time_zone)
    discard_foods(user, "Ham", status_changed_at=timestamp)

    weeks = get_summary(user)["weeks"]

    assert [week["startDate"] for week in weeks if week["discardedCount"]] == [expected_week]


def test_most_discarded_lists_only_repeats_by_frequency(user):
    discard_foods(user, "Ham", "Ham", "Stew", "stew", "STEW", "Rice")

    assert list_most_discarded(user) == [("stew", 3), ("ham", 2)]


def test_names_of_one_catalog_food_add_up(user):
    discard_foods(user, "Baby spinach", "Organic spinach", food_id="spinach")

    assert list_most_discarded(user) == [("spinach", 2)]
