import pytest
from django.core.management import CommandError, call_command

from tests.images import build_image_bytes

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-03-09T10:00:00Z")


def add_banner(*arguments):
    defaults = ["--title=Veg boxes", "--url=https://example.com", "--ends-on=2027-03-31"]
    call_command("banners", "add", *defaults, *arguments)


@pytest.mark.parametrize(
    ("starts_on", "ends_on", "expected_count"),
    [
        ("2027-03-09", "2027-03-09", 1),
        ("2027-03-10", "2027-03-31", 0),
        ("2027-03-01", "2027-03-08", 0),
    ],
)
def test_banner_is_listed_only_between_its_dates(client, starts_on, ends_on, expected_count):
    add_banner(f"--starts-on={starts_on}", f"--ends-on={ends_on}")

    assert len(client.get("/banners").json()) == expected_count


def test_banner_picture_is_visible_to_any_account(client, tmp_path):
    picture_path = tmp_path / "picture.jpg"
    picture_path.write_bytes(build_image_bytes())
    add_banner(f"--picture={picture_path}")

    [banner] = client.get("/banners").json()

    assert client.get(f"/media/{banner['photoKey']}").status_code == 200


def test_removed_banner_is_not_listed(client):
    add_banner()
    [banner] = client.get("/banners").json()

    call_command("banners", "remove", banner["id"])

    assert client.get("/banners").json() == []


@pytest.mark.parametrize(
    ("argument", "expected_message"),
    [
        ("--url=http://example.com", "HTTPS"),
        ("--ends-on=2027-03-01", "ends_on must not be before starts_on"),
        ("--picture=absent.jpg", "absent.jpg"),
    ],
)
def test_invalid_argument_is_explained(argument, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        add_banner(argument)
