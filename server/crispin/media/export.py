from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from crispin.accounts.models import User
from crispin.media.models import Photo
from crispin.media.selectors import list_unused_photos


def export_user_data(user: User) -> dict[str, Any]:
    return {
        "photos": [
            {"key": photo.key, "path": build_archive_path(photo), "createdAt": photo.created_at}
            for photo in list_exported_photos(user)
        ]
    }


def list_exported_photos(user: User) -> QuerySet[Photo]:
    """Omit unused photos, because an upload that failed leaves a row without a file."""
    unused_photos = list_unused_photos(created_before=timezone.now()).filter(owner=user)
    own_photos = Photo.objects.filter(owner=user).exclude(key__in=unused_photos)
    crops = Photo.objects.filter(ingredient__household=user.household_id)
    return own_photos.union(crops).order_by("created_at")


def build_archive_path(photo: Photo) -> str:
    return f"photos/{photo.created_at:%Y-%m-%d}_{photo.key}.jpg"
