from datetime import date

import pytest

from crispin.accounts.models import User
from dev.factories.accounts import UserFactory
from tests.clients import create_client


def test_update_stores_the_settings(client):
    values = {"butlerId": "butler3", "leadDays": 7, "alertHour": 0, "timeZone": "Asia/Seoul"}

    client.patch("/me", values)

    assert client.get("/me").json().items() >= values.items()


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("leadDays", 8, "max_value"),
        ("leadDays", -1, "min_value"),
        ("alertHour", 24, "max_value"),
        ("radiusKm", 2, "invalid_choice"),
        ("timeZone", "Mars/Olympus", "unknown_time_zone"),
        ("displayName", " A ", "min_length"),
        ("displayName", "A" * 21, "max_length"),
        ("displayName", "\N{ZERO WIDTH SPACE}" * 2, "invalid"),
        ("displayName", "Alex\nStaff", "invalid"),
        ("displayName", "Alex\N{RIGHT-TO-LEFT OVERRIDE}", "invalid"),
    ],
)
def test_invalid_setting_names_its_field(client, field_name, value, expected_code):
    response = client.patch("/me", {field_name: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field_name: expected_code})


@pytest.mark.parametrize("name", ["José", "美咲", "نور", "👩\N{ZERO WIDTH JOINER}🍳"])
def test_display_name_can_be_in_any_script(client, name):
    assert client.patch("/me", {"displayName": name}).json()["displayName"] == name


def test_role_is_read_only(client):
    assert client.patch("/me", {"role": "moderator"}).json()["role"] == "user"


def test_saving_a_display_name_confirms_it(db):
    client = create_client(UserFactory(display_name_confirmed=False))

    assert client.patch("/me", {"displayName": "Alex"}).json()["displayNameConfirmed"]


def test_local_date_follows_the_time_zone(time_machine):
    time_machine.move_to("2027-03-10T04:00:00Z")

    assert User(time_zone="America/Los_Angeles").get_local_date() == date(2027, 3, 9)
