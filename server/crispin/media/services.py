import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from PIL import Image

from crispin.common.errors import ServiceUnavailableError
from crispin.media.images import encode_jpeg
from crispin.media.models import Photo

logger = logging.getLogger(__name__)


def store_photo(*, owner_id: UUID | None, image: Image.Image) -> Photo:
    photo = Photo(owner_id=owner_id)
    content = ContentFile(encode_jpeg(image))
    with _convert_storage_errors():
        photo.file.save(f"{photo.key}.jpg", content)
    return photo


def read_photo(photo: Photo) -> bytes:
    with _convert_storage_errors(), photo.file.open("rb") as file:
        return bytes(file.read())


def delete_photos(photos: Iterable[Photo]) -> None:
    """Delete each file before its row, so that a failure leaves a row for the next attempt."""
    for photo in photos:
        with _convert_storage_errors():
            photo.file.delete(save=False)
        photo.delete()


@contextmanager
def _convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.error("Photo storage failed: %s", error)
        raise ServiceUnavailableError("storage_unavailable", "Photo storage failed.") from error
