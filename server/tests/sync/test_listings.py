import pytest

from dev.factories.inventory import IngredientFactory
from dev.factories.sharing import ListingFactory
from dev.factories.sync import build_change
from tests.sync.requests import post_sync


@pytest.mark.parametrize(
    ("edits", "expected_state"),
    [
        ([{"status": "used"}], "cancelled"),
        ([{"status": "discarded"}], "cancelled"),
        ([{"deleted": True}], "cancelled"),
        ([{"note": "Top shelf"}], "open"),
        ([{"status": "used"}, {"status": "active"}], "open"),
    ],
)
def test_listing_is_cancelled_only_if_its_food_is_gone(client, user, edits, expected_state):
    listing = ListingFactory(sharer=user, ingredient=IngredientFactory(owner=user))

    post_sync(client, *(build_change(listing.ingredient_id, fields) for fields in edits))

    listing.refresh_from_db()
    assert listing.state == expected_state
