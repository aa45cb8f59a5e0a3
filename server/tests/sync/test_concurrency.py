from functools import partial

import pytest

from crispin.inventory.models import Ingredient
from dev.factories.inventory import IngredientFactory
from dev.factories.sync import build_change, build_creation
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.sync.requests import list_names, list_outcomes, post_sync

pytestmark = pytest.mark.django_db(transaction=True)


def test_simultaneous_edits_of_different_fields_are_both_kept(user):
    row_id = IngredientFactory(owner=user).id

    run_concurrently(
        partial(post_sync, create_client(user), build_change(row_id, {"name": "Oat milk"})),
        partial(post_sync, create_client(user), build_change(row_id, {"note": "Top shelf"})),
    )

    assert Ingredient.objects.values_list("name", "note").get() == ("Oat milk", "Top shelf")


def test_request_and_its_simultaneous_retry_apply_once(user):
    creation = build_creation()

    bodies = run_concurrently(
        *(partial(post_sync, create_client(user), creation) for _ in range(2))
    )

    assert sorted(map(list_outcomes, bodies)) == [["applied"], ["superseded"]]


def test_no_cursor_skips_a_simultaneous_write(client, user):
    since = post_sync(client)["since"]
    names = ["Bread", "Eggs", "Milk", "Tofu"]

    bodies = run_concurrently(
        *(
            partial(post_sync, create_client(user), build_creation(name=name), since=since)
            for name in names
        )
    )

    for body in bodies:
        later_body = post_sync(client, since=body["since"])
        assert sorted(list_names(body) + list_names(later_body)) == names
