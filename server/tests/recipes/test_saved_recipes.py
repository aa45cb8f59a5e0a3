import uuid
from datetime import timedelta

from django.utils import timezone

from crispin.recipes.export import export_user_data
from crispin.recipes.models import Recipe, Suggestion
from crispin.recipes.selectors import build_daily_quota
from crispin.recipes.tasks import purge_old_suggestions
from dev.factories.accounts import UserFactory
from dev.factories.recipes import create_recipes
from tests.clients import get_error


def put_saved(client, recipe, saved):
    return client.put(f"/recipes/{recipe.id}/saved", {"saved": saved})


def list_saved_ids(client):
    return [uuid.UUID(recipe["id"]) for recipe in client.get("/recipes/saved").json()]


def test_most_recently_saved_recipe_is_listed_first(user, client):
    first, second, _ = create_recipes(user, 3)

    put_saved(client, second, True)
    put_saved(client, first, True)

    assert list_saved_ids(client) == [first.id, second.id]


def test_unsaved_recipe_leaves_the_list(user, client):
    (recipe,) = create_recipes(user, 1, saved=True)

    put_saved(client, recipe, False)

    assert list_saved_ids(client) == []


def test_recipes_are_private_within_a_household(user, client):
    (recipe,) = create_recipes(UserFactory(household=user.household), 1, saved=True)

    assert get_error(put_saved(client, recipe, False)) == (404, "not_found")
    assert list_saved_ids(client) == []


def test_at_most_100_recipes_are_saved(user, client):
    create_recipes(user, 100, saved=True)
    (recipe,) = create_recipes(user, 1)

    assert get_error(put_saved(client, recipe, True)) == (409, "saved_recipe_limit_reached")


def test_repeating_a_save_at_the_limit_succeeds(user, client):
    recipes = create_recipes(user, 100, saved=True)

    assert put_saved(client, recipes[0], True).status_code == 200


def test_purge_keeps_only_saved_and_recent_recipes(user, time_machine):
    create_recipes(user, 1)
    kept_recipes = create_recipes(user, 1, saved=True)
    time_machine.move_to(timezone.now() + timedelta(days=3))
    kept_recipes += create_recipes(user, 1)

    purge_old_suggestions()

    assert set(Recipe.objects.all()) == set(kept_recipes)


def test_purge_keeps_only_recent_suggestions(user, time_machine):
    create_recipes(user, 1, saved=True)
    time_machine.move_to(timezone.now() + timedelta(days=3))
    create_recipes(user, 1)

    purge_old_suggestions()

    assert Suggestion.objects.count() == 1


def test_old_recipe_can_be_saved_again_just_after_its_removal(user, client):
    (recipe,) = create_recipes(user, 1, saved=True, updated_at=timezone.now() - timedelta(days=30))
    put_saved(client, recipe, False)

    purge_old_suggestions()

    assert put_saved(client, recipe, True).status_code == 200


def test_purge_refunds_a_suggestion_whose_process_died(user):
    suggestion = Suggestion.objects.create(
        owner=user,
        request_id=uuid.uuid4(),
        local_date=user.get_local_date(),
        created_at=timezone.now() - timedelta(minutes=10),
    )
    quota = build_daily_quota(user.id, suggestion.local_date)
    quota.consume()

    purge_old_suggestions()

    assert quota.get_remaining_count() == 10


def test_export_has_only_the_users_recipes(user):
    (recipe,) = create_recipes(user, 1)
    create_recipes(UserFactory(), 1)

    assert [entry["id"] for entry in export_user_data(user)["recipes"]] == [str(recipe.id)]
