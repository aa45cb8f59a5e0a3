import io
from datetime import timedelta

import pytest
from django.utils import timezone
from PIL import ExifTags, Image

from crispin.media.images import MAX_FILE_BYTES
from crispin.media.tasks import purge_unused_photos
from dev.factories.accounts import UserFactory
from dev.factories.inventory import IngredientFactory
from tests.clients import create_client, get_error
from tests.images import build_image_bytes, post_photo, upload_photo


def fetch_stored_image(client, content):
    return Image.open(io.BytesIO(client.get(f"/media/{upload_photo(client, content)}").content))


@pytest.fixture
def stored_sideways_photo(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 26.0)}
    return fetch_stored_image(client, build_image_bytes((4032, 3024), exif=exif, comment="kitchen"))


def test_sideways_photo_is_stored_upright_and_resized(stored_sideways_photo):
    assert stored_sideways_photo.size == (1536, 2048)


def test_stored_photo_has_no_metadata(stored_sideways_photo):
    assert all(key.startswith("jfif") for key in stored_sideways_photo.info)


def test_photo_with_a_malformed_exif_tag_is_stored_upright(client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    # Gives the text of Make (0x010F) to XResolution (0x011A), which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    image = fetch_stored_image(client, build_image_bytes((64, 48), exif=malformed_exif))

    assert image.size == (48, 64)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("JPEG", "L", 128, (128, 128, 128)),
        ("JPEG", "CMYK", (0, 255, 255, 0), (255, 0, 0)),
        ("PNG", "P", (255, 0, 0), (255, 0, 0)),
        ("PNG", "I;16", 128 * 256, (128, 128, 128)),
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("WEBP", "RGB", (255, 0, 0), (255, 0, 0)),
    ],
)
def test_stored_photo_has_the_visible_color_of_the_upload(
    client, image_format, mode, color, expected_color
):
    buffer = io.BytesIO()
    Image.new(mode, (16, 16), color).save(buffer, image_format)

    image = fetch_stored_image(client, buffer.getvalue())

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"milk, eggs", id="text"),
        pytest.param(build_image_bytes((800, 600))[:2000], id="truncated"),
        pytest.param(build_image_bytes(image_format="TIFF"), id="unsupported format"),
    ],
)
def test_unreadable_file_is_rejected(client, content):
    assert get_error(post_photo(client, content)) == (400, "photo_unreadable")


def test_file_over_ten_megabytes_is_rejected(client):
    content = build_image_bytes().ljust(MAX_FILE_BYTES + 1)

    assert get_error(post_photo(client, content)) == (413, "photo_too_large")


def test_image_over_fifty_megapixels_is_rejected(client):
    content = build_image_bytes((8000, 6300))

    assert get_error(post_photo(client, content)) == (413, "photo_too_large")


def test_storage_failure_is_reported(client, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "regular-file"
    settings.MEDIA_ROOT.touch()

    assert get_error(post_photo(client, build_image_bytes())) == (503, "storage_unavailable")


def test_photo_is_served_to_an_image_loader(client):
    response = client.get(f"/media/{upload_photo(client)}", headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"


def test_photo_is_hidden_from_another_account(client):
    key = upload_photo(client)

    assert get_error(create_client(UserFactory()).get(f"/media/{key}")) == (404, "not_found")


def test_crop_is_visible_to_a_household_member(client, user):
    ingredient = IngredientFactory(owner=user, crop_id=upload_photo(client))
    member_client = create_client(UserFactory(household=user.household))

    assert member_client.get(f"/media/{ingredient.crop_id}").status_code == 200


def test_purge_deletes_only_old_unreferenced_photos(client, user, settings, time_machine):
    upload_photo(client)
    crop_key = IngredientFactory(owner=user, crop_id=upload_photo(client)).crop_id
    time_machine.move_to(timezone.now() + timedelta(hours=25))
    recent_key = upload_photo(create_client(user))

    purge_unused_photos()

    assert {path.stem for path in settings.MEDIA_ROOT.rglob("*.jpg")} == {crop_key, recent_key}


def test_oversized_upload_is_rejected_without_parsing_its_body(client):
    response = client.post("/media", bytes(11_000_000), content_type="multipart/form-data")

    assert get_error(response) == (413, "photo_too_large")


def test_uploads_are_rate_limited(client, monkeypatch, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    monkeypatch.setattr("crispin.media.services.UPLOADS_PER_HOUR", 1)
    upload_photo(client)

    assert get_error(post_photo(client, build_image_bytes())) == (429, "photo_limit_reached")


def test_purge_deletes_a_partly_written_file(client, monkeypatch, settings, time_machine):
    def fail_after_first_chunk(content):
        yield b"partial"
        raise OSError("No space left on device")

    monkeypatch.setattr("django.core.files.base.ContentFile.chunks", fail_after_first_chunk)
    post_photo(client, build_image_bytes())
    [partial_file] = settings.MEDIA_ROOT.rglob("*.jpg")
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    purge_unused_photos()

    assert not partial_file.exists()
