import uuid
from datetime import UTC, date, datetime, timedelta

import pytest

from crispin.recipes.generators.library import LibraryGenerator
from crispin.recipes.models import Recipe
from dev.factories.accounts import UserFactory
from dev.factories.recipes import create_catalog_ingredient
from dev.factories.sharing import ListingFactory
from tests.clients import create_client, get_error
from tests.concurrency import run_concurrently
from tests.recipes.support import create_stock, get_remaining_count, list_titles, post_suggestion


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """20:00 on 9 March in Los Angeles."""
    time_machine.move_to(datetime(2027, 3, 10, 4, tzinfo=UTC))


@pytest.fixture
def stock(user):
    return create_stock(user, "eggs", "rice", "onions")


def list_used_ids(response):
    recipes = response.json()["recipes"]
    return [set(map(uuid.UUID, recipe["usedIngredientIds"])) for recipe in recipes]


def get_shortfall(response):
    return len(response.json()["recipes"]), response.json()["suggestion"]["shortfallReason"]


def test_suggestion_has_three_different_dishes(client, stock):
    assert len(set(list_titles(post_suggestion(client)))) == 3


def test_each_suggested_dish_uses_the_stock(client, stock):
    response = post_suggestion(client)

    assert all(used_ids & {row.id for row in stock} for used_ids in list_used_ids(response))


def test_line_has_its_amount_in_every_stock_unit(client, stock):
    rice_line = post_suggestion(client).json()["recipes"][0]["lines"][0]

    assert (rice_line["name"], rice_line["quantity"], rice_line["unit"]) == ("rice", "150", "g")
    assert rice_line["stockQuantities"] == {
        "g": 150,
        "ml": 150,
        "kg": 0.15,
        "l": 0.15,
        "pcs": 0.15,
        "pack": 0.15,
    }


def test_latest_suggestion_is_the_last_response(client, stock):
    post_suggestion(client)
    response = post_suggestion(client)

    assert client.get("/recipes/latest").json() == response.json()


def test_household_members_share_stock(user, client, stock):
    member_client = create_client(UserFactory(household=user.household))

    assert len(list_titles(post_suggestion(member_client))) == 3


def test_suggestions_are_private_within_a_household(user, client, stock):
    post_suggestion(create_client(UserFactory(household=user.household)))

    assert client.get("/recipes/latest").json()["suggestion"] is None


def test_asking_again_gives_other_dishes(client, stock):
    titles = [title for _ in range(3) for title in list_titles(post_suggestion(client))]

    assert len(set(titles)) == 9


def test_dishes_repeat_when_there_are_no_others(user, client):
    create_stock(user, "meringues")

    titles = list_titles(post_suggestion(client))

    assert list_titles(post_suggestion(client)) == titles == ["Strawberry Eton mess"]


@pytest.mark.parametrize(
    "fields",
    [{"days_left": -1}, {"status": "used"}, {"deleted": True}, {"category": "cooked"}],
)
def test_expired_inactive_or_cooked_food_is_not_used(user, client, fields):
    create_catalog_ingredient(user, "chicken breasts", **fields)

    assert get_shortfall(post_suggestion(client)) == (0, "stock")


def test_food_past_its_best_before_date_is_used(user, client):
    rice = create_catalog_ingredient(user, "rice", date_kind="best_before", days_left=-3)

    assert list_used_ids(post_suggestion(client)) == [{rice.id}] * 3


@pytest.mark.parametrize(
    ("state", "is_partial", "expected_count"),
    [("reserved", False, 0), ("reserved", True, 3), ("open", False, 3)],
)
def test_listed_food_is_used_unless_all_of_it_is_reserved(
    user, client, state, is_partial, expected_count
):
    eggs = create_catalog_ingredient(user, "eggs")
    ListingFactory(sharer=user, ingredient=eggs, state=state, is_partial=is_partial)

    assert len(list_titles(post_suggestion(client))) == expected_count


def test_use_by_date_is_compared_with_the_local_date(db):
    user = UserFactory(time_zone="America/Los_Angeles")
    chicken = create_catalog_ingredient(user, "chicken breasts", date_value=date(2027, 3, 9))

    assert list_used_ids(post_suggestion(create_client(user))) == [{chicken.id}] * 3


def test_every_dish_uses_the_required_ingredient(user, client, stock):
    leeks = create_catalog_ingredient(user, "leeks")

    response = post_suggestion(client, ingredientId=leeks.id)

    assert [leeks.id in used_ids for used_ids in list_used_ids(response)] == [True] * 3


def test_another_households_ingredient_gives_no_dishes(client, stock):
    leeks = create_catalog_ingredient(UserFactory(), "leeks")

    response = post_suggestion(client, ingredientId=leeks.id)

    assert get_shortfall(response) == (0, "required_ingredient")


def test_diet_applies_to_a_generator_that_ignores_it(client, stock, settings):
    settings.RECIPE_GENERATOR = "dev.fakes.recipes.FixedGenerator"
    client.patch("/me", {"avoidedAllergens": ["gluten"]})

    response = post_suggestion(client)

    assert list_titles(response) == ["Scrambled eggs", "Rice pudding"]
    assert get_shortfall(response) == (2, "restrictions")


def test_eleventh_suggestion_of_the_day_is_refused(client, stock):
    remaining_counts = [post_suggestion(client).json()["remainingCount"] for _ in range(10)]

    assert remaining_counts == list(range(9, -1, -1))
    assert get_error(post_suggestion(client)) == (429, "recipe_limit_reached")


def test_quota_restarts_at_local_midnight(db, time_machine):
    user = UserFactory(time_zone="America/Los_Angeles")
    create_stock(user, "eggs")
    post_suggestion(create_client(user))

    time_machine.shift(timedelta(hours=4))

    assert get_remaining_count(create_client(user)) == 10


def test_repeated_request_returns_the_same_dishes_and_uses_no_quota(client, stock):
    request_id = uuid.uuid4()
    first_response = post_suggestion(client, id=request_id)

    assert post_suggestion(client, id=request_id).json() == first_response.json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_store_one_suggestion(user, client, stock):
    request_id = uuid.uuid4()

    run_concurrently(*[lambda: post_suggestion(create_client(user), id=request_id)] * 3)

    assert (Recipe.objects.count(), get_remaining_count(client)) == (3, 9)


def test_suggestion_without_dishes_is_refunded(client):
    assert post_suggestion(client).json()["remainingCount"] == 10


def test_unexpected_exception_is_refunded(client, stock, monkeypatch):
    monkeypatch.delattr(LibraryGenerator, "generate_recipes")

    with pytest.raises(AttributeError):
        post_suggestion(client)

    assert get_remaining_count(client) == 10


def test_refunded_attempts_are_limited(client, monkeypatch):
    monkeypatch.setattr("crispin.recipes.services.HOURLY_ATTEMPT_LIMIT", 1)
    post_suggestion(client)

    assert get_error(post_suggestion(client)) == (429, "recipe_attempt_limit_reached")
