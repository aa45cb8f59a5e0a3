from datetime import timedelta

from django.utils import timezone

from dev.factories.inventory import IngredientFactory


def list_names(client, **params):
    return [item["name"] for item in client.get("/history", params).json()["results"]]


def test_items_run_from_newest_to_oldest(client, user):
    for name, status, days_ago in [
        ("Rice", "used", 2),
        ("Bread", "shared", 0),
        ("Ham", "discarded", 1),
    ]:
        changed_at = timezone.now() - timedelta(days=days_ago)
        IngredientFactory(owner=user, name=name, status=status, status_changed_at=changed_at)

    assert list_names(client) == ["Bread", "Ham", "Rice"]


def test_active_and_deleted_food_is_not_history(client, user):
    IngredientFactory(owner=user)
    IngredientFactory(owner=user, deleted=True, status="used")

    assert list_names(client) == []


def test_history_covers_the_household_and_no_other(client, user):
    IngredientFactory(owner__household=user.household, name="Rice", status="used")
    IngredientFactory(name="Ham", status="used")

    assert list_names(client) == ["Rice"]


def test_filter_keeps_one_status(client, user):
    IngredientFactory(owner=user, name="Rice", status="used")
    IngredientFactory(owner=user, name="Ham", status="discarded")

    assert list_names(client, status="discarded") == ["Ham"]


def test_unknown_filter_names_its_field(client):
    response = client.get("/history", {"status": "active"})

    assert (response.status_code, response.json()["fields"]) == (400, {"status": "invalid_choice"})


def test_pages_list_items_with_the_same_timestamp_once_each(client, user):
    items = IngredientFactory.create_batch(
        35, owner=user, status_changed_at=timezone.now(), status="used"
    )

    first_page = client.get("/history").json()
    second_page = client.get("/history", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(item.id) for item in items)
