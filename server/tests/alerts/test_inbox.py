import json

from crispin.alerts.export import export_user_data
from crispin.alerts.tasks import send_due_alerts
from dev.factories.alerts import DigestFactory
from dev.factories.inventory import IngredientFactory


def list_ingredient_names(client):
    [digest] = client.get("/alerts").json()["results"]
    return [ingredient["name"] for ingredient in digest["ingredients"]]


def get_unread_count(client):
    return client.get("/alerts/unread").json()["count"]


def test_food_past_use_by_sorts_before_food_past_best_before(client, user):
    IngredientFactory(owner=user, name="Tea", date_kind="best_before", days_left=-200)
    IngredientFactory(owner=user, name="Chicken", days_left=-1)

    send_due_alerts()

    assert list_ingredient_names(client) == ["Chicken", "Tea"]


def test_deleted_food_and_food_of_a_former_household_are_not_listed(client, user):
    rows = [IngredientFactory(owner=user, deleted=True), IngredientFactory()]
    DigestFactory(owner=user, ingredient_ids=[row.id for row in rows])

    assert list_ingredient_names(client) == []


def test_inbox_is_personal_within_a_household(client, user):
    DigestFactory(owner__household=user.household)

    assert (client.get("/alerts").json()["results"], get_unread_count(client)) == ([], 0)


def test_pages_run_from_newest_to_oldest(client, user):
    digests = DigestFactory.create_batch(16, owner=user)

    first_page = client.get("/alerts").json()
    second_page = client.get("/alerts", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [digest["id"] for digest in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(digest.id) for digest in reversed(digests)]


def test_page_takes_three_queries(client, user, django_assert_num_queries):
    for ingredient in IngredientFactory.create_batch(3, owner=user):
        DigestFactory(owner=user, ingredient_ids=[ingredient.id])

    with django_assert_num_queries(3):
        client.get("/alerts")


def test_marking_one_day_leaves_the_others_unread(client, user):
    digests = DigestFactory.create_batch(3, owner=user)

    client.post("/alerts/read", {"localDate": digests[0].local_date})

    assert get_unread_count(client) == 2


def test_marking_all_affects_only_the_caller(client, user):
    DigestFactory.create_batch(2, owner=user)
    other_digest = DigestFactory()

    client.post("/alerts/read", {})

    other_digest.refresh_from_db()
    assert (get_unread_count(client), other_digest.read) == (0, False)


def test_export_has_each_digest_with_its_alerts(user):
    ingredient = IngredientFactory(owner=user, days_left=0)
    send_due_alerts()

    [digest] = json.loads(json.dumps(export_user_data(user)))["alertDigests"]

    assert digest["alerts"] == [
        {"ingredientId": str(ingredient.id), "kind": "today", "dateValue": "2027-03-09"}
    ]
