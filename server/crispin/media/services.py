import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import IO
from uuid import UUID, uuid4

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image

from crispin.common.database import release_connection
from crispin.common.errors import ServiceUnavailableError
from crispin.common.quotas import build_hourly_quota
from crispin.media.images import decode_image, encode_jpeg
from crispin.media.models import Photo

logger = logging.getLogger(__name__)

UPLOADS_PER_HOUR = 100


def upload_photo(*, owner_id: UUID, file: IO[bytes]) -> Photo:
    build_hourly_quota(name="photo", subject=str(owner_id), limit=UPLOADS_PER_HOUR).consume()
    return store_photo(owner_id=owner_id, image=decode_image(file))


def store_photo(*, owner_id: UUID | None, image: Image.Image) -> Photo:
    """Save the row before the file, so that the purge also finds a partly written file."""
    key = uuid4()
    file_name = f"photos/{timezone.now():%Y/%m}/{key}.jpg"
    photo = Photo.objects.create(key=key, owner_id=owner_id, file=file_name)
    with _access_storage():
        photo.file.storage.save(file_name, ContentFile(encode_jpeg(image)))
    return photo


def read_photo(photo: Photo) -> bytes:
    with _access_storage(), photo.file.open("rb") as file:
        return bytes(file.read())


def has_photo_file(photo: Photo) -> bool:
    with _access_storage():
        return bool(photo.file.storage.exists(photo.file.name))


def delete_photos(photos: Iterable[Photo]) -> None:
    """Delete each file before its row, so that a failure leaves a row for the next attempt."""
    for photo in photos:
        with _access_storage():
            photo.file.delete(save=False)
        photo.delete()


@contextmanager
def _access_storage() -> Iterator[None]:
    release_connection()
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.error("Photo storage failed: %s", error)
        raise ServiceUnavailableError("storage_unavailable", "Photo storage failed.") from error
