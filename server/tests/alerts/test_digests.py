import json
from datetime import date

import pytest
from django.utils import timezone

from crispin.accounts.services import update_profile
from crispin.alerts.models import Alert, Digest
from crispin.alerts.tasks import send_due_alerts
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory


def test_due_foods_are_grouped_into_one_push(user, list_pushes):
    for name, days_left in [("Milk", 0), ("Mushrooms", 1), ("Spinach", 2), ("Eggs", 3)]:
        IngredientFactory(owner=user, name=name, days_left=days_left)

    send_due_alerts()

    assert [push["title"] for push in list_pushes()] == ["Your butler: 3 items expiring soon"]


def test_push_opens_exactly_the_foods_that_it_counts(user, list_pushes):
    soon, today, expired = (IngredientFactory(owner=user, days_left=days) for days in (2, 0, -1))
    IngredientFactory(owner=user, days_left=0, status="used", status_changed_at=timezone.now())

    send_due_alerts()

    [push] = list_pushes()
    assert push["title"] == "Your butler: 3 items need attention"
    assert push["data"]["params"]["ingredientIds"] == [
        str(row.id) for row in (expired, today, soon)
    ]


def test_second_run_sends_no_duplicate(user, list_pushes):
    IngredientFactory(owner=user, days_left=1)

    send_due_alerts()
    send_due_alerts()

    assert len(list_pushes()) == 1


def test_food_added_after_the_digest_waits_for_the_next_day(user, list_pushes, run_job_at):
    IngredientFactory(owner=user, days_left=1)
    send_due_alerts()
    IngredientFactory(owner=user, days_left=1)

    run_job_at("2027-03-09T09:15Z")

    assert len(list_pushes()) == 1


def test_run_with_nothing_to_say_does_not_use_up_the_day(user, list_pushes, run_job_at):
    send_due_alerts()
    IngredientFactory(owner=user, days_left=1)

    run_job_at("2027-03-09T09:15Z")

    assert len(list_pushes()) == 1


def test_ingredient_gets_one_alert_of_each_kind(user, run_job_at):
    IngredientFactory(owner=user, days_left=3)

    run_job_at(*(f"2027-03-{day:02}T09:00Z" for day in range(9, 16)))

    alerts = Alert.objects.order_by("id").values_list("digest__local_date__day", "kind")
    assert list(alerts) == [(10, "soon"), (12, "today"), (13, "expired")]


def test_food_long_past_its_date_is_not_announced_again(user, list_pushes, run_job_at):
    IngredientFactory(owner=user, name="Tea", date_kind="best_before", days_left=-200)
    run_job_at("2027-03-08T09:00Z")
    chicken = IngredientFactory(owner=user, name="Chicken", date_value=date(2027, 3, 8))

    run_job_at("2027-03-09T09:00Z", "2027-03-10T09:00Z", "2027-03-11T09:00Z")

    [_, push] = list_pushes()
    assert push["data"]["params"]["ingredientIds"] == [str(chicken.id)]


def test_changing_the_date_resets_the_alerts(user, run_job_at):
    ingredient = IngredientFactory(owner=user, days_left=2)
    send_due_alerts()
    ingredient.date_value = date(2027, 3, 12)
    ingredient.save()

    run_job_at("2027-03-10T09:00Z")

    assert list(Alert.objects.values_list("kind", flat=True)) == ["soon", "soon"]


def test_each_household_member_has_their_own_lead_time(user):
    UserFactory(household=user.household, lead_days=0)
    IngredientFactory(owner=user, days_left=1)

    send_due_alerts()

    assert Digest.objects.get().owner == user


def test_alert_to_one_member_does_not_silence_another(user, run_job_at):
    member = UserFactory(household=user.household, alert_hour=18)
    IngredientFactory(owner=user, days_left=1)

    run_job_at("2027-03-09T09:00Z", "2027-03-09T18:00Z")

    assert {digest.owner for digest in Digest.objects.all()} == {user, member}


@pytest.mark.parametrize("fields", [{"deleted": True}, {"date_kind": "none", "date_value": None}])
def test_deleted_or_undated_food_is_ignored(user, fields):
    IngredientFactory(owner=user, days_left=0, **fields)

    send_due_alerts()

    assert not Digest.objects.exists()


def test_deleted_account_gets_nothing(user):
    IngredientFactory(owner=user, days_left=0)
    update_profile(user=user, values={"deleted_at": timezone.now()})

    send_due_alerts()

    assert not Digest.objects.exists()


@pytest.mark.parametrize("food_count", [20, 120])
def test_payload_stays_below_the_platform_limit(user, list_pushes, food_count):
    for index in range(food_count):
        IngredientFactory(owner=user, name=f"{index:김>60}", days_left=index % 3 - 1)

    send_due_alerts()

    [push] = list_pushes()
    assert len(json.dumps(push, ensure_ascii=False).encode()) < 4096
