import json
import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from crispin.media.models import Photo
from crispin.media.tasks import purge_unused_photos
from crispin.scans.export import export_user_data
from crispin.scans.models import ScanJob
from crispin.scans.tasks import purge_old_scans
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from dev.factories.scans import ScanJobFactory
from tests.clients import create_client, get_error
from tests.images import build_image_bytes, upload_photo
from tests.scans.api import post_scan, scan_photo

BLANK_PHOTO = build_image_bytes(size=(1, 1))


def purge_after(time_machine, **duration):
    time_machine.move_to(timezone.now() + timedelta(**duration))
    purge_old_scans()
    purge_unused_photos()


def test_ready_scan_lists_every_field_of_a_row(client):
    scan = scan_photo(client)

    assert scan["state"] == "ready"
    assert scan["items"][1] == {
        "name": "Eggs",
        "foodId": "egg",
        "category": "eggs",
        "quantity": "6",
        "unit": "pcs",
        "storage": "fridge",
        "printedDate": None,
        "dateKind": None,
        "barcode": None,
        "brand": None,
        "confidence": 0.9,
        "cropKey": None,
    }


def test_date_scan_returns_the_date_and_its_kind(client):
    scan = scan_photo(client, purpose="date")

    expected_date = ScanJob.objects.get().local_date + timedelta(days=10)
    assert (scan["printedDate"], scan["dateKind"]) == (expected_date.isoformat(), "use_by")


@pytest.mark.parametrize(("purpose", "error"), [("foods", "no_food"), ("date", "no_date")])
def test_scan_of_a_blank_photo_fails_with_its_own_code(client, purpose, error):
    scan = scan_photo(client, BLANK_PHOTO, purpose=purpose)

    assert (scan["state"], scan["error"], scan["items"]) == ("failed", error, [])


def test_malformed_region_code_is_refused(client):
    response = post_scan(client, regionCode="en-GB")

    assert response.json()["fields"] == {"regionCode": "invalid"}


@pytest.mark.parametrize("method", ["get", "delete"])
def test_scan_of_another_account_is_not_found(client, method):
    response = getattr(client, method)(f"/scans/{ScanJobFactory().id}")

    assert get_error(response) == (404, "not_found")


def test_photo_of_another_account_cannot_be_scanned(client):
    response = post_scan(client, photoKey=upload_photo(create_client(UserFactory())))

    assert get_error(response) == (400, "photo_not_found")


def test_reusing_the_scan_id_of_another_account_does_not_reveal_its_scan(client):
    response = post_scan(client, id=str(ScanJobFactory().id))

    assert get_error(response) == (409, "id_conflict")


def test_household_member_sees_the_photo_and_its_crops(client, user):
    scan = scan_photo(client)
    member = create_client(UserFactory(household=user.household))

    keys = [scan["photoKey"], scan["items"][0]["cropKey"]]
    assert [member.get(f"/media/{key}").status_code for key in keys] == [200, 200]


def test_another_household_sees_neither_the_photo_nor_its_crops(client):
    scan = scan_photo(client)
    other_client = create_client(UserFactory())

    keys = [scan["photoKey"], scan["items"][0]["cropKey"]]
    assert [other_client.get(f"/media/{key}").status_code for key in keys] == [404, 404]


def test_scan_is_kept_for_24_hours(client, time_machine):
    post_scan(client)

    purge_after(time_machine, hours=23, minutes=59)

    assert (ScanJob.objects.count(), Photo.objects.count()) == (1, 2)


def test_result_photo_and_crops_are_purged_after_24_hours(client, time_machine, settings):
    post_scan(client)

    purge_after(time_machine, hours=24, minutes=1)

    assert (ScanJob.objects.count(), list(settings.MEDIA_ROOT.rglob("*.jpg"))) == (0, [])


def test_crop_of_a_saved_row_outlives_its_scan(client, user, time_machine):
    crop_key = scan_photo(client)["items"][0]["cropKey"]
    IngredientFactory(owner=user, crop_id=crop_key)

    purge_after(time_machine, hours=25)

    assert Photo.objects.get().key == uuid.UUID(crop_key)


def test_export_holds_only_the_scans_of_the_account(client, user):
    scan = scan_photo(client)
    ScanJobFactory()

    assert json.loads(json.dumps(export_user_data(user))) == {"scans": [scan]}
