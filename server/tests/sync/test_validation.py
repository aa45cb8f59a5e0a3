from uuid import uuid4

import pytest

from crispin.inventory.models import Ingredient
from crispin.sync.changes import MAX_CHANGE_COUNT
from dev.factories.sync import build_change, build_creation
from tests.sync.requests import list_names, list_outcomes, post_sync


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("name", "  ", "blank"),
        ("name", "x" * 61, "max_length"),
        ("name", "a\x00b", "null_characters_not_allowed"),
        ("note", "x" * 501, "max_length"),
        ("quantity", "0", "min_value"),
        ("quantity", "0.0001", "max_decimal_places"),
        ("quantity", "1000000", "max_whole_digits"),
        ("quantity", "NaN", "invalid"),
        ("category", "sweets", "invalid_choice"),
        ("storage", None, "null"),
        ("dateValue", "2027-02-30", "invalid"),
        ("dateValue", "9999-12-31", "max_value"),
        ("barcode", "123", "invalid"),
    ],
)
def test_invalid_field_is_named_in_the_result(client, field_name, value, expected_code):
    [result] = post_sync(client, build_creation(**{field_name: value}))["results"]

    assert result["error"]["fields"] == {field_name: expected_code}


@pytest.mark.parametrize(
    "invalid_change",
    [
        None,
        "change",
        {},
        build_creation(quantity="-1"),
        build_creation(category="\ud800"),
        build_creation() | {"collection": "users"},
        build_creation() | {"id": "1"},
        build_creation() | {"updatedAt": "0001-01-01T00:00:00+14:00"},
        build_creation() | {"fields": []},
    ],
    ids=range(9),
)
def test_invalid_change_does_not_block_the_others(client, invalid_change):
    body = post_sync(client, build_creation(name="Milk"), invalid_change, build_creation())

    assert list_outcomes(body) == ["applied", "rejected", "applied"]
    assert list_names(body) == ["Milk", "Tofu"]


def test_edit_of_an_unknown_row_creates_nothing(client):
    body = post_sync(client, build_change(uuid4(), {"note": "Top shelf"}))

    assert list_outcomes(body) == ["rejected"]
    assert not Ingredient.objects.exists()


def test_lengths_count_code_points(client):
    body = post_sync(client, build_creation(name="🥦" * 60, note="🥦" * 500))

    assert list_names(body) == ["🥦" * 60]


def test_too_many_changes_are_refused_as_a_whole(client):
    response = client.post("/sync", {"changes": [build_creation()] * (MAX_CHANGE_COUNT + 1)})

    assert response.json()["fields"] == {"changes": "max_length"}
    assert not Ingredient.objects.exists()
