from datetime import datetime

import pytest
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from crispin.inventory.models import Ingredient
from dev.factories.sync import build_change, build_creation
from tests.sync.requests import list_outcomes, post_sync

ONE_DAY_AHEAD = -86_400


def create_row(client):
    creation = build_creation()
    post_sync(client, creation)
    return creation["id"]


@pytest.fixture
def row_id(client):
    return create_row(client)


def test_later_edit_wins_although_it_arrives_first(client, row_id):
    post_sync(client, build_change(row_id, {"note": "later"}, seconds_ago=10))

    body = post_sync(client, build_change(row_id, {"note": "earlier"}, seconds_ago=20))

    assert list_outcomes(body) == ["superseded"]
    assert body["ingredients"][0]["note"] == "later"


def test_earlier_edit_keeps_its_fields_that_have_no_later_write(client, row_id):
    post_sync(client, build_change(row_id, {"note": "later"}, seconds_ago=10))

    post_sync(client, build_change(row_id, {"note": "earlier", "name": "Tempeh"}, seconds_ago=20))

    assert Ingredient.objects.values_list("name", "note").get() == ("Tempeh", "later")


def test_note_edit_does_not_revive_used_food(client, row_id):
    post_sync(client, build_change(row_id, {"status": "used"}, seconds_ago=20))

    post_sync(client, build_change(row_id, {"note": "Half left"}, seconds_ago=10))

    assert Ingredient.objects.get().status == "used"


@pytest.mark.parametrize(
    ("later_fields", "earlier_fields"),
    [
        ({"dateValue": "2027-04-01"}, {"dateKind": "none"}),
        ({"dateValue": "2027-04-01"}, {"dateEstimated": True}),
        ({"dateValue": "2027-04-01"}, {"printedDate": "2027-03-10"}),
        ({"quantity": "500"}, {"unit": "kg"}),
    ],
)
def test_fields_of_a_group_share_one_timestamp(client, row_id, later_fields, earlier_fields):
    post_sync(client, build_change(row_id, later_fields, seconds_ago=10))

    body = post_sync(client, build_change(row_id, earlier_fields, seconds_ago=20))

    assert list_outcomes(body) == ["superseded"]


def test_status_change_is_dated_by_the_edit_not_by_its_arrival(client, row_id):
    change = build_change(row_id, {"status": "used"}, seconds_ago=600)

    post_sync(client, change)

    assert Ingredient.objects.get().status_changed_at == datetime.fromisoformat(change["updatedAt"])


def test_status_timestamp_cannot_be_cleared_alone(client, row_id):
    post_sync(client, build_change(row_id, {"status": "used"}))

    post_sync(client, build_change(row_id, {"statusChangedAt": None}))

    assert Ingredient.objects.get().status_changed_at is not None


def test_putting_back_returns_the_whole_row(client, row_id):
    since = post_sync(client, build_change(row_id, {"status": "discarded"}))["since"]

    [row] = post_sync(client, build_change(row_id, {"status": "active"}), since=since)[
        "ingredients"
    ]

    assert (row["name"], row["status"], row["statusChangedAt"]) == ("Tofu", "active", None)


@pytest.mark.parametrize("seconds_ago", [60, ONE_DAY_AHEAD])
def test_repeated_creation_keeps_a_later_edit(client, seconds_ago):
    creation = build_creation(seconds_ago=seconds_ago)
    post_sync(client, creation)
    post_sync(client, build_change(creation["id"], {"name": "Tempeh"}))

    post_sync(client, creation)

    assert Ingredient.objects.get().name == "Tempeh"


def test_future_timestamp_is_clamped(client, row_id):
    post_sync(client, build_change(row_id, {"note": "future"}, seconds_ago=ONE_DAY_AHEAD))

    assert Ingredient.objects.get().updated_at <= timezone.now()


def test_repeated_clamped_edit_does_not_win_again(client, row_id):
    future_change = build_change(row_id, {"note": "future"}, seconds_ago=ONE_DAY_AHEAD)
    post_sync(client, future_change)
    post_sync(client, build_change(row_id, {"note": "later"}))

    post_sync(client, future_change)

    assert Ingredient.objects.get().note == "later"


def test_clamped_edits_of_one_request_keep_their_order(client, row_id):
    post_sync(
        client,
        build_change(row_id, {"note": "first"}, seconds_ago=ONE_DAY_AHEAD),
        build_change(row_id, {"note": "second"}, seconds_ago=ONE_DAY_AHEAD),
    )

    assert Ingredient.objects.get().note == "second"


EDITED_FIELDS = st.fixed_dictionaries(
    {},
    optional={
        "name": st.sampled_from(["Tofu", "Tempeh", "Seitan"]),
        "note": st.sampled_from([None, "Top shelf", "For Friday"]),
        "status": st.sampled_from(["active", "used", "discarded"]),
        "deleted": st.booleans(),
    },
)


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(edits=st.lists(EDITED_FIELDS, min_size=2, max_size=5), data=st.data())
def test_any_delivery_order_with_repeats_gives_the_chronological_result(client, edits, data):
    row_id = create_row(client)
    rows = Ingredient.objects.filter(id=row_id).values("name", "note", "status", "deleted")
    expected_row = rows.get()
    changes = []
    for index, fields in enumerate(edits):
        expected_row |= fields
        changes.append(build_change(row_id, fields, seconds_ago=600 - 60 * index))
    deliveries = data.draw(st.permutations(changes * 2))

    for request_index in range(3):
        post_sync(client, *deliveries[request_index::3])

    assert rows.get() == expected_row
