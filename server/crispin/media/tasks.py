from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from crispin.media.selectors import list_unused_photos
from crispin.media.services import delete_photos

UNUSED_PHOTO_LIFETIME = timedelta(hours=24)


@shared_task
def purge_unused_photos() -> None:
    photos = list_unused_photos(created_before=timezone.now() - UNUSED_PHOTO_LIFETIME)
    delete_photos(photos.iterator())
